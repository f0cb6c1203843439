import { DAY_SECONDS } from "@/constants/time";
import { dateSensorLogs } from "@/service/dating/dateSensorLogs";
import {
  buildReading,
  buildStamps,
  storeLogs,
} from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";
import { computeAtOnce } from "@/utils/async/pausable";

const T = START_TIME;

describe("the logs of one sensor", () => {
  const FIRST = { stamps: buildStamps(0, 5) };
  const SECOND = { stamps: buildStamps(100, 5) };
  const CLOCKLESS = {
    stamps: buildStamps(-9, 10, -100),
    traits: { numbering: "seconds", powerLoss: "logErased" },
  };
  const WITHOUT_RECORDS = {
    stamps: [],
    reading: { sensorTime: T + DAY_SECONDS, phoneTime: T + 2 * DAY_SECONDS },
  };
  const DISAGREE = "clocksDisagree";

  async function computeRuns(descriptions) {
    const { logs } = await storeLogs(...descriptions);
    return [...computeAtOnce(dateSensorLogs(logs)).values()].flat();
  }

  test.each([
    ["one offset verifies both", [FIRST, SECOND], [null, null]],
    [
      "a changed offset makes the later one uncertain",
      [FIRST, { ...SECOND, offset: 7200 }],
      [null, DISAGREE],
    ],
    [
      "a first download need not reach the start",
      [{ ...FIRST, startPosition: null }],
      [null],
    ],
    [
      "a later one must",
      [FIRST, { ...SECOND, startPosition: null }],
      [null, "unfinishedDownload"],
    ],
    [
      "unless its records have a counter",
      [
        FIRST,
        { ...SECOND, startPosition: null, traits: { numbering: "counter" } },
      ],
      [null, null],
    ],
    [
      "a failed check marks only its own log",
      [FIRST, { ...SECOND, reading: { hasFailedCheck: true } }],
      [null, "failedCheck"],
    ],
    [
      "and only what follows the last check that passed",
      [
        {
          ...FIRST,
          earlierReadings: [
            buildReading(2, T + 700),
            buildReading(3, T + 1300),
          ],
          reading: { hasFailedCheck: true },
        },
      ],
      [null, null, "failedCheck"],
    ],
    [
      "a reading without a check does not clear a failed one",
      [
        {
          ...FIRST,
          earlierReadings: [
            buildReading(3, T + 1300, 0, { hasFailedCheck: true }),
          ],
          reading: { hasFailedCheck: null },
        },
      ],
      ["failedCheck", "failedCheck"],
    ],
    [
      "three visits confirm a log without a clock",
      [
        {
          ...CLOCKLESS,
          offset: T,
          earlierReadings: [-20_000, -10_000].map((time) =>
            buildReading(time + 1, time, T),
          ),
        },
        { ...CLOCKLESS, offset: T - DAY_SECONDS },
      ],
      [null, DISAGREE],
    ],
    [
      "the reading of an empty sensor can contradict a log",
      [{ ...FIRST, offset: 1000 }, WITHOUT_RECORDS],
      [DISAGREE],
    ],
    [
      "that of a download which was cut at once cannot",
      [
        { ...FIRST, offset: 1000 },
        { ...WITHOUT_RECORDS, startPosition: null },
      ],
      [null],
    ],
    [
      "without a clock, each has its own offset",
      [
        { ...CLOCKLESS, offset: T },
        { ...CLOCKLESS, offset: T + DAY_SECONDS },
      ],
      [null, null],
    ],
    [
      "without a clock, both are uncertain if the later one is older",
      [
        { ...CLOCKLESS, offset: T },
        { ...CLOCKLESS, offset: T - DAY_SECONDS },
      ],
      [DISAGREE, DISAGREE],
    ],
  ])("%s", async (_rule, descriptions, expectedCauses) => {
    const runs = await computeRuns(descriptions);
    expect(runs.map(({ doubt }) => doubt?.cause ?? null)).toEqual(
      expectedCauses,
    );
  });

  test.each([
    [0, 0],
    [1000, 7200],
  ])(
    "after an offset of %p s, a log that is read with one of 7200 s is shifted by %p s",
    async (offset, shift) => {
      const runs = await computeRuns([
        { ...FIRST, offset },
        { ...SECOND, offset: 7200 },
      ]);
      expect(runs[1]).toMatchObject({
        first: { position: 0 },
        span: { from: SECOND.stamps[0] + shift },
      });
    },
  );

  test("the reading of an empty sensor is ignored behind a log that was read later", async () => {
    const { logs } = await storeLogs(WITHOUT_RECORDS, {
      ...FIRST,
      offset: 1000,
    });
    const runsByLog = computeAtOnce(dateSensorLogs(logs.toReversed()));
    expect([...runsByLog.values()].flat()).toMatchObject([{ doubt: null }]);
  });

  test("a last run that is set aside ends at the latest reading", async () => {
    const readAt = T + 61_900;
    const runs = await computeRuns([
      FIRST,
      {
        ...SECOND,
        reading: { position: 4, sensorTime: readAt, phoneTime: readAt },
      },
    ]);
    expect(runs.at(-1)).toMatchObject({
      isSetAside: true,
      span: { from: T + 61_801, to: readAt },
    });
  });

  test("a record that holds a range is dated to the start of its interval", async () => {
    expect(
      await computeRuns([{ ...FIRST, traits: { rangeSeconds: 600 } }]),
    ).toMatchObject([{ span: { from: T - 600, to: T + 1800 } }]);
  });
});
