import { resolveOverlaps } from "@/service/dating/resolveOverlaps";

const DOUBT = { cause: "clockChanged", seconds: 3600 };
const UNDATED = { span: null, doubt: DOUBT };

const buildVerified = (from, to) => ({ span: { from, to }, doubt: null });
const buildUncertain = (from, to) => ({ span: { from, to }, doubt: DOUBT });

test.each([
  [
    "a verified run takes its time from an uncertain one that precedes it in the log",
    [
      buildUncertain(100, 200),
      buildVerified(500, 600),
      buildVerified(100, 200),
    ],
    ["set aside", "500-600", "100-200"],
  ],
  [
    "a run's time stays taken after an earlier time is given to the next run",
    [buildVerified(500, 600), buildVerified(100, 200), buildVerified(520, 580)],
    ["500-600", "100-200", "set aside"],
  ],
  [
    "a run that encloses another keeps the side on which its middle lies",
    [buildVerified(100, 120), buildVerified(90, 500)],
    ["100-120", "121-500"],
  ],
  [
    "the time that a compressed run gives up is free for another",
    [buildVerified(100, 120), buildVerified(50, 500), buildVerified(60, 90)],
    ["100-120", "121-500", "60-90"],
  ],
  [
    "an uncertain run moves after the previous run that has a date",
    [buildVerified(100, 200), UNDATED, buildUncertain(150, 250)],
    ["100-200", "set aside", "201-301"],
  ],
  [
    "an uncertain run moves before the next run that has a date",
    [buildUncertain(100, 200), UNDATED, buildVerified(150, 250)],
    ["49-149", "set aside", "150-250"],
  ],
])("%s", (_rule, runs, expected) => {
  const estimates = runs.map((run, position) => ({
    ...run,
    first: { position },
  }));
  expect(
    resolveOverlaps(estimates, 1000).map(({ span, isSetAside }) =>
      isSetAside ? "set aside" : `${span.from}-${span.to}`,
    ),
  ).toEqual(expected);
});
