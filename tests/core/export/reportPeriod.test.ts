import { ALL_TIME, DAY_SECONDS } from "@/constants/time";
import {
  isDownloadOutdated,
  isDownloadUnfinished,
  resolvePeriod,
} from "@/utils/place/period";

const NOW = 100 * DAY_SECONDS;

function buildOverview(from, to, lastDownloadAt = null) {
  return { span: { from, to }, lastDownloadAt };
}

test.each([
  ["24h", 1],
  ["7d", 7],
  ["30d", 30],
])(
  "the period %s covers the %p days until now, however old the records",
  (preset, dayCount) => {
    expect(resolvePeriod([buildOverview(10, 20, 30)], preset, NOW)).toEqual({
      from: NOW - dayCount * DAY_SECONDS,
      to: NOW,
    });
  },
);

test.each([
  [
    "ends with the latest download among the places",
    [buildOverview(15, 20, 90), buildOverview(10, 40, 50)],
    { from: 10, to: 90 },
  ],
  [
    "includes records after the last complete download",
    [buildOverview(10, 40, 30)],
    { from: 10, to: 40 },
  ],
  [
    "includes records that are ahead of the clock",
    [buildOverview(10, NOW + 900)],
    { from: 10, to: NOW + 900 },
  ],
  [
    "ends now if a download is dated ahead",
    [buildOverview(10, 20, NOW + 900)],
    { from: 10, to: NOW },
  ],
  [
    "is the present moment without records",
    [{ span: null, lastDownloadAt: null }],
    { from: NOW, to: NOW },
  ],
])("the period All %s", (_rule, places, expected) => {
  expect(resolvePeriod(places, "all", NOW)).toEqual(expected);
});

test.each([
  ["are not narrowed to the records", { from: 5, to: 90 }, { from: 5, to: 90 }],
  ["end now at the latest", { from: 5, to: NOW + 90 }, { from: 5, to: NOW }],
  [
    "do not end before they start",
    { from: NOW + 5, to: NOW + 90 },
    { from: NOW + 5, to: NOW + 5 },
  ],
])("picked dates %s", (_rule, span, expected) => {
  expect(resolvePeriod([buildOverview(10, 20, 30)], span, NOW)).toEqual(
    expected,
  );
});

test.each([
  [NOW - DAY_SECONDS, false],
  [NOW - DAY_SECONDS - 1, true],
  [NOW + DAY_SECONDS + 1, true],
  [null, false],
])(
  `at ${NOW}, a download at %p is outdated: %p`,
  (lastDownloadAt, expected) => {
    expect(isDownloadOutdated({ lastDownloadAt }, NOW)).toBe(expected);
  },
);

test.each([
  ["none was ever complete", true, null],
  ["the last complete one lies within it", true, 20],
  ["a complete one followed it", false, 21],
  ["the last complete one is dated ahead of the clock", true, ALL_TIME.to],
])(
  "if %s, an unfinished download concerns a period: %p",
  (_condition, expected, lastDownloadAt) => {
    const sensor = { unfinishedJob: { state: "failed" }, lastDownloadAt };
    expect(isDownloadUnfinished(sensor, { from: 10, to: 20 })).toBe(expected);
  },
);
