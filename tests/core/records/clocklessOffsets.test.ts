import { range } from "d3-array";
import {
  findCounterOffset,
  findNewestPosition,
  lacksNewestRecords,
  listAlignments,
  selectOffset,
} from "@/service/log/identity/clocklessAlignments";
import { buildAgedLog } from "@/tests/support/core/logDescriptions";
import {
  buildStamps,
  storeLogPair,
  storeLogs,
} from "@/tests/support/core/storedLogs";

describe("without a clock", () => {
  const traits = { numbering: "seconds" };

  test.each([
    [[-100], null],
    [[600], 0],
  ])(
    "after a log that ends at 1, one with the stamps %j has the counter offset %p",
    async (stamps, expected) => {
      expect(
        findCounterOffset(
          await storeLogPair({ traits, stamps: [-100] }, { traits, stamps }),
        ),
      ).toBe(expected);
    },
  );

  test.each([
    [[3000], true, 3000],
    [[3000, 3600], true, null],
    [[3000, 3600], false, 3000],
  ])(
    "of the offsets %j that fit, with awaitsRecords=%p, %p is chosen",
    async (offsets, awaitsRecords, expected) => {
      const log = { traits, stamps: buildStamps(-9, 10, -100) };
      const alignments = offsets.map((offset) => ({ offset, position: -100 }));
      expect(
        await selectOffset(
          await storeLogPair(log, log),
          alignments,
          awaitsRecords,
        ),
      ).toBe(expected);
    },
  );

  test.each([
    [[30, 29], true, 30],
    [[29, 28], true, null],
    [[1], true, 1],
    [[1, 2], false, 1],
    [[0], false, null],
  ])(
    "of overlaps of %j records, with awaitsRecords=%p, that of %p is chosen",
    async (counts, awaitsRecords, expectedCount) => {
      const log = { traits, stamps: buildStamps(-39, 40, -100) };
      const computeOffset = (count) => (40 - count) * 600;
      const alignments = counts.map((count) => ({
        offset: computeOffset(count),
        position: -100,
      }));
      expect(
        await selectOffset(
          await storeLogPair(log, log),
          alignments,
          awaitsRecords,
        ),
      ).toBe(expectedCount && computeOffset(expectedCount));
    },
  );

  test("an offset that the values contradict gives way to the next", async () => {
    const pair = await storeLogPair(
      buildAgedLog(0, { temperatures: range(10) }),
      buildAgedLog(3000, { temperatures: range(5, 15) }),
    );
    const alignments = [2400, 3000].map((offset) => ({
      offset,
      position: -100,
    }));
    expect(await selectOffset(pair, alignments, false)).toBe(3000);
  });

  test.each([
    [{ from: 3, to: 10 }, false],
    [{ from: 3, to: 9 }, true],
  ])(
    "of ten records, a log that has %j lacks the newest: %p",
    (received, expected) => {
      const log = {
        readings: [{ position: 10, sequence: 1 }],
        startPosition: 0,
        receivedRanges: [received],
      };
      expect(lacksNewestRecords(log)).toBe(expected);
    },
  );

  test.each([
    ["earlier", [700], [-100]],
    ["later", [-100], [700]],
  ])(
    "no alignment is listed when the %s log has only records from the future",
    async (_side, earlierStamps, laterStamps) => {
      const reading = { position: 1 };
      const pair = await storeLogPair(
        { traits, stamps: earlierStamps, reading },
        { traits, stamps: laterStamps, reading },
      );
      expect(
        await listAlignments(pair, async () => [{ position: -100 }]),
      ).toEqual([]);
    },
  );

  test("a record that is stamped over five minutes after the reading is not the newest", async () => {
    const {
      logs: [log],
    } = await storeLogs({
      traits,
      stamps: [700, 1300, 1301],
      reading: { position: 1001 },
    });
    expect(findNewestPosition(log)).toBe(1300);
  });
});
