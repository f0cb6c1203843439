import { UNKNOWN_POSITION } from "@/constants/history";
import { DAY_SECONDS } from "@/constants/time";
import { alignByStamps } from "@/service/log/identity/alignByStamps";
import {
  buildCount,
  buildFlatLog,
  buildSetBackLog,
  buildVariedLog,
  COUNTER,
  DELETED,
  UNFINISHED,
  WRONG_CLOCK,
} from "@/tests/support/core/logDescriptions";
import {
  buildReading,
  buildStamps,
  storeLogPair,
} from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;

describe("by stamps", () => {
  const FLAT = buildFlatLog(0, 10);
  const UNEVEN = [...buildStamps(0, 8), ...buildStamps(8, 4, T + 30)];
  const TO_A_MINUTE = { reading: { precisionSeconds: 60 } };

  test.each([
    [0, "a log that has grown", FLAT, buildFlatLog(0, 15)],
    [
      null,
      "a log that was read before it reached the stored end",
      FLAT,
      buildFlatLog(5, 10, {
        ...WRONG_CLOCK,
        earlierReadings: [buildReading(2, T + 3700, 7200)],
      }),
    ],
    [
      5,
      "a log that has restarted since",
      FLAT,
      {
        stamps: [...buildStamps(5, 5), ...buildStamps(1, 5, 0)],
        offset: T + DAY_SECONDS,
      },
    ],
    [
      8,
      "a shorter log that has dropped a section",
      { stamps: UNEVEN },
      { stamps: buildStamps(8, 6, T + 30), ...WRONG_CLOCK },
    ],
    [
      null,
      "the same in a count from zero",
      { stamps: UNEVEN.map((stamp) => stamp - T), offset: T },
      { stamps: buildStamps(8, 6, 30), offset: T + 3000 },
    ],
    [
      5,
      "a log that was also read past the stored end",
      FLAT,
      buildFlatLog(5, 10, {
        ...WRONG_CLOCK,
        earlierReadings: [buildReading(7, T + 6700, 7200)],
      }),
    ],
    [
      0,
      "an unfinished log whose counter has not moved",
      FLAT,
      buildFlatLog(0, 10, {
        ...WRONG_CLOCK,
        ...UNFINISHED,
        traits: { numbering: "counter", powerLoss: "logErased" },
      }),
    ],
    [
      -5,
      "a download from before a backward jump, under a phone that is ahead",
      {
        stamps: [...buildStamps(0, 10), ...buildStamps(-50, 3)],
        offset: 36_000,
      },
      buildFlatLog(-5, 13, { offset: DAY_SECONDS + 250 }),
    ],
    [5, "a full log", FLAT, buildFlatLog(5, 10)],
    [null, "a log with only newer records", FLAT, buildFlatLog(20, 10)],
    [
      null,
      "one different value",
      FLAT,
      buildFlatLog(5, 10, { temperatures: [501] }),
    ],
    [
      5,
      "a full log under a wrong phone",
      FLAT,
      buildFlatLog(5, 10, WRONG_CLOCK),
    ],
    [
      null,
      "the same while it is unfinished",
      FLAT,
      buildFlatLog(5, 10, { ...WRONG_CLOCK, ...UNFINISHED }),
    ],
    [
      0,
      "an unfinished log that keeps its numbering",
      FLAT,
      buildFlatLog(0, 15, { ...WRONG_CLOCK, ...UNFINISHED }),
    ],
    [5, "a shorter log of the same clock", FLAT, buildFlatLog(5, 7)],
    [
      null,
      "a shorter log of another clock",
      FLAT,
      buildFlatLog(5, 7, WRONG_CLOCK),
    ],
    [
      5,
      "the same without the time to repeat its records",
      FLAT,
      buildFlatLog(5, 7, { offset: 1000 }),
    ],
    [
      5,
      "the same with varied values",
      buildVariedLog(0, 10),
      buildVariedLog(5, 7, WRONG_CLOCK),
    ],
    [
      5,
      "the same with uneven steps",
      { stamps: UNEVEN.slice(0, 10) },
      { stamps: UNEVEN.slice(5), ...WRONG_CLOCK },
    ],
    [
      null,
      "a log that has lost its newest records",
      FLAT,
      buildFlatLog(0, 8, {
        reading: { sensorTime: T + 9000, phoneTime: T + 9000 },
      }),
    ],
    [
      null,
      "a clock that was set back by whole steps",
      FLAT,
      buildSetBackLog(23 * 600),
    ],
    [
      -3,
      "a backward step under an offset of no whole steps",
      FLAT,
      buildSetBackLog(7450),
    ],
    [
      -3,
      "a backward step under a phone that is behind",
      FLAT,
      buildSetBackLog(-7200),
    ],
    [
      5,
      "a deleted log of the same clock",
      { ...FLAT, ...DELETED },
      buildFlatLog(5, 10),
    ],
    [
      null,
      "a deleted log of a clock that was put right",
      { ...FLAT, ...DELETED },
      buildFlatLog(5, 10, { offset: 200 }),
    ],
    [
      null,
      "a deleted log of another clock",
      { ...FLAT, ...DELETED },
      buildFlatLog(5, 10, WRONG_CLOCK),
    ],
    [
      5,
      "the same after the app restarted the sensor",
      { ...FLAT, ...DELETED, reading: { precedesRestart: true } },
      buildFlatLog(5, 10, { offset: 500 }),
    ],
    [0, "one count from zero", buildCount(10, T), buildCount(15, T)],
    [
      null,
      "a second count from zero",
      buildCount(10, T),
      buildCount(15, T + DAY_SECONDS),
    ],
    [
      null,
      "a second count under a phone that is behind",
      buildCount(10, T),
      buildCount(15, T - DAY_SECONDS),
    ],
    [
      0,
      "a count that began before the first was read",
      buildCount(10, T),
      buildCount(15, T + 1000),
    ],
    [
      null,
      "the same once the first is deleted",
      buildCount(10, T, DELETED),
      buildCount(15, T + 1000),
    ],
    [
      0,
      "a count whose clock only stopped",
      buildCount(10, T),
      buildCount(15, T + DAY_SECONDS, { traits: { powerLoss: "clockStops" } }),
    ],
    [
      0,
      "a counter without an overlap",
      { ...FLAT, ...COUNTER },
      buildFlatLog(20, 10, { ...COUNTER, firstPosition: 20 }),
    ],
    [
      null,
      "a counter that the records contradict",
      { ...FLAT, ...COUNTER },
      buildFlatLog(20, 15, COUNTER),
    ],
    [
      null,
      "a counter that has gone back",
      { ...FLAT, ...COUNTER, firstPosition: 50 },
      buildFlatLog(20, 10, COUNTER),
    ],
    [
      null,
      "a changed counter under another clock",
      { ...FLAT, ...COUNTER },
      buildFlatLog(5, 10, { ...COUNTER, ...WRONG_CLOCK }),
    ],
    [
      null,
      "a counter that a restart resets",
      FLAT,
      buildFlatLog(20, 10, {
        firstPosition: 20,
        traits: { numbering: "counter", powerLoss: "logErased" },
      }),
    ],
    [
      null,
      "exact stamps that are 1 s apart",
      FLAT,
      { stamps: buildStamps(5, 10, T + 1) },
    ],
    [
      5,
      "computed stamps that are 10 s apart",
      { ...FLAT, ...TO_A_MINUTE },
      { stamps: buildStamps(5, 10, T - 10), ...TO_A_MINUTE },
    ],
    [
      null,
      "computed stamps that are 11 s apart",
      { ...FLAT, ...TO_A_MINUTE },
      { stamps: buildStamps(5, 10, T - 11), ...TO_A_MINUTE },
    ],
    [
      null,
      "one stamp that is earlier",
      FLAT,
      { stamps: buildStamps(5, 10).with(0, T + 2999) },
    ],
  ])(
    "the offset is %p for %s",
    async (expected, _description, earlier, later) => {
      expect(await alignByStamps(await storeLogPair(earlier, later))).toBe(
        expected,
      );
    },
  );
});

describe("version 1's clock reading", () => {
  const buildVersion1Log = (firstIndex) =>
    buildFlatLog(firstIndex, 3, {
      ...COUNTER,
      ...DELETED,
      firstPosition: UNKNOWN_POSITION - 3,
    });

  test.each([
    ["an earlier download", buildFlatLog(0, 10, COUNTER)],
    ["that of another upgraded phone", buildVersion1Log(7)],
  ])("has no counter that aligns it with %s", async (_description, earlier) => {
    expect(
      await alignByStamps(await storeLogPair(earlier, buildVersion1Log(20))),
    ).toBeNull();
  });

  test("is aligned with a later download by its landmarks", async () => {
    const pair = await storeLogPair(
      buildVersion1Log(20),
      buildFlatLog(0, 30, COUNTER),
    );
    expect(await alignByStamps(pair)).toBe(UNKNOWN_POSITION - 23);
  });
});
