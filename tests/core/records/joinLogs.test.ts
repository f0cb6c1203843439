import { range } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import { readLogs, updateLog } from "@/service/database/logs/log.queries";
import { createLog } from "@/service/log/appendToLog";
import { joinChangedLog } from "@/service/log/identity/joinLogs";
import {
  buildAgedLog,
  buildFlatLog,
  COUNTER,
  DELETED,
  UNFINISHED,
  RESTARTED_CLOCK,
} from "@/tests/support/core/logDescriptions";
import { storeLogs } from "@/tests/support/core/storedLogs";

describe("joining", () => {
  async function joinLogs(...descriptions) {
    const { sql, sensorId } = await storeLogs(...descriptions);
    while (await joinChangedLog(sql, sensorId));
    return readLogs(sql, sensorId);
  }

  test("moves the later log's readings and checkpoint to the earlier one's positions", async () => {
    expect(
      await joinLogs(buildFlatLog(0, 10), buildFlatLog(5, 10)),
    ).toMatchObject([
      {
        startPosition: 5,
        receivedRanges: [{ from: 0, to: 15 }],
        readings: [{ position: 10 }, { position: 15 }],
      },
    ]);
  });

  test("starts with the newest log when none is a restored copy", async () => {
    const { sql, sensorId } = await storeLogs(
      buildFlatLog(0, 10),
      buildFlatLog(50, 10),
    );
    await joinChangedLog(sql, sensorId);
    expect(await readLogs(sql, sensorId)).toMatchObject([
      { hasChanged: true },
      { hasChanged: false },
    ]);
  });

  test("moves the later log's landmarks", async () => {
    const [{ landmarks }] = await joinLogs(
      buildFlatLog(0, 10),
      buildFlatLog(5, 10, DELETED),
    );
    expect(landmarks.map(({ position }) => position)).toEqual(range(5, 15));
  });

  test.each([
    [
      1,
      "a log that bridges two others",
      [buildFlatLog(0, 10), buildFlatLog(15, 10), buildFlatLog(5, 30)],
    ],
    [
      2,
      "two overlapping logs and a newer one",
      [buildFlatLog(0, 10), buildFlatLog(5, 10), buildFlatLog(50, 10)],
    ],
    [
      2,
      "logs with different numberings",
      [buildFlatLog(0, 10), buildFlatLog(0, 15, COUNTER)],
    ],
    [
      2,
      "logs with different clocks",
      [
        buildFlatLog(0, 10),
        buildFlatLog(0, 15, { traits: { powerLoss: "clockStops" } }),
      ],
    ],
    [
      1,
      "logs that only their values connect",
      [
        buildAgedLog(0, { temperatures: range(10) }),
        buildAgedLog(DAY_SECONDS, { temperatures: range(2, 12) }),
      ],
    ],
  ])("leaves %p of %s", async (expectedCount, _description, descriptions) => {
    expect(await joinLogs(...descriptions)).toHaveLength(expectedCount);
  });

  describe("of two flat logs that a restart separates", () => {
    const FIRST = buildFlatLog(0, 10);
    const SECOND = buildFlatLog(5, 10, RESTARTED_CLOCK);
    const OTHER = buildFlatLog(50, 10);

    test.each([
      ["is prevented by a whole log in between", [FIRST, OTHER, SECOND], 1, 3],
      [
        "ignores an unfinished log in between",
        [FIRST, { ...OTHER, ...UNFINISHED }, SECOND],
        1,
        2,
      ],
      [
        "ignores a log in between that awaits comparison",
        [FIRST, OTHER, SECOND],
        0,
        2,
      ],
      ["ignores a later log", [FIRST, SECOND, OTHER], 2, 2],
      ["ignores an earlier log", [OTHER, FIRST, SECOND], 0, 2],
    ])("%s", async (_rule, descriptions, comparedIndex, expectedCount) => {
      const { sql, sensorId, logs } = await storeLogs(...descriptions);
      await updateLog(sql, { ...logs[comparedIndex], hasChanged: false });
      await joinChangedLog(sql, sensorId);
      expect(await readLogs(sql, sensorId)).toHaveLength(expectedCount);
    });
  });

  describe.each([
    ["with", buildFlatLog(0, 10)],
    ["without", buildAgedLog(0)],
  ])("of a restored copy of a log %s a clock", (_clock, description) => {
    test("comes first, and aligns the two by their shared reading", async () => {
      const { sql, sensorId, logs } = await storeLogs(description);
      const [
        {
          traits,
          readings: [shared],
        },
      ] = logs;
      const buildLaterReading = (distance) => ({
        ...shared,
        id: shared.id + distance,
        sequence: distance,
        position: 100 + distance,
      });
      await createLog(sql, sensorId, {
        traits,
        landmarks: [],
        readings: [0, 7].map(buildLaterReading),
      });
      await createLog(sql, sensorId, {
        traits,
        landmarks: [],
        readings: [buildLaterReading(50)],
      });
      await joinChangedLog(sql, sensorId);
      const [joined] = await readLogs(sql, sensorId);
      expect(
        joined.readings.map(({ position }) => position - shared.position),
      ).toEqual([0, 7]);
    });
  });
});
