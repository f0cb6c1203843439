import { createLocalization } from "@/tests/support/localization";
import { describeComparisonCaveats } from "@/utils/chart/comparison";

const SPAN = { from: 0, to: 1000 };
const COMPLETE_VIEW = {
  statistics: { recordCount: 10, rangeCount: 0 },
  coverage: 1,
  isSpotData: false,
  notInUseSpans: [],
  uncertainSpans: [],
};
const NO_RECORDS = {
  statistics: { recordCount: 0, rangeCount: 0 },
  coverage: null,
};

test.each([
  [{}, ""],
  [{ isSpotData: true }, "Spot readings"],
  [{ statistics: { recordCount: 10, rangeCount: 10 } }, "Lowest to highest"],
  [{ uncertainSpans: [SPAN] }, "Uncertain times"],
  [NO_RECORDS, "No records in this period."],
  [{ ...NO_RECORDS, notInUseSpans: [SPAN] }, "Time not in use is left out."],
])("a view with %j has the caveat %p", (difference, expected) => {
  expect(
    describeComparisonCaveats(
      { ...COMPLETE_VIEW, ...difference },
      createLocalization(),
    ),
  ).toBe(expected);
});
