import { sum } from "d3-array";
import fc from "fast-check";
import { addDurations } from "@/tests/support/core/referenceDurations";
import {
  dumpTables,
  openEmptyHistory,
} from "@/tests/support/core/storageFixtures";
import { buildLog } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

const timeArbitrary = fc
  .noBias(fc.nat(5 * 1440))
  .map((minutes) => START_TIME - 60 * minutes);
const writeArbitrary = fc
  .tuple(
    fc.integer({ min: 1, max: 150 }),
    timeArbitrary,
    fc.constantFrom(60, 300, 3600),
  )
  .map((parameters) => ({ rows: buildLog(...parameters) }));
const removalArbitrary = fc
  .tuple(timeArbitrary, fc.constantFrom(1500, 20_000, 100_000))
  .map(([from, seconds]) => ({ span: { from, to: from + seconds } }));
const changesArbitrary = fc.array(fc.oneof(writeArbitrary, removalArbitrary), {
  minLength: 4,
  maxLength: 12,
});

function assertAfterRandomChanges(checkResult) {
  const property = fc.asyncProperty(changesArbitrary, async (changes) => {
    const { sql, history } = await openEmptyHistory();
    for (const { rows, span } of changes)
      await (rows ? history.writeRows(rows) : history.removeRecords(span));
    await checkResult(history, sql);
    await sql.close();
  });
  return fc.assert(property, { seed: 1, numRuns: 40 });
}

test("summaries depend on the records alone, not on the order of changes", () =>
  assertAfterRandomChanges(async (history, sql) => {
    const reference = await openEmptyHistory();
    await reference.history.writeRecords(await history.readRecords());
    expect(await dumpTables(sql, ["summary"])).toEqual(
      await dumpTables(reference.sql, ["summary"]),
    );
    await reference.sql.close();
  }));

test("counts, gaps and known time equal those from the rows", () =>
  assertAfterRandomChanges(async (history) => {
    const records = addDurations(await history.readRecords());
    const total = await history.readTotal();
    expect({
      recordCount: (await history.readInfo()).recordCount,
      gapCount: total?.innerGapCount ?? 0,
      knownSeconds: total?.temperature.weightSeconds ?? 0,
    }).toEqual({
      recordCount: records.length,
      gapCount: records.filter((record) => record.precedesGap).length,
      knownSeconds: sum(records, (record) => record.duration),
    });
  }));
