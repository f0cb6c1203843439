import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { range, sum } from "d3-array";
import fc from "fast-check";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { queryValue } from "@/service/database/sqlHelpers";
import { copyTable } from "@/service/recovery/copyTable";

const PAGE_SIZE = 1024;
const ROW_COUNT = 1500;
const LEAF_PAGE_TYPES = [0x0a, 0x0d];
const COLUMNS =
  "owner INTEGER NOT NULL, time INTEGER NOT NULL, name TEXT NOT NULL";
const SCHEMAS = {
  "a composite key": `CREATE TABLE item (${COLUMNS}, PRIMARY KEY (owner, time)) WITHOUT ROWID`,
  "a text key": `CREATE TABLE item (${COLUMNS}, PRIMARY KEY (name)) WITHOUT ROWID`,
  "an integer key": `CREATE TABLE item (${COLUMNS}, PRIMARY KEY (time))`,
  "no key": `CREATE TABLE item (${COLUMNS})`,
};

const directory = mkdtempSync(path.join(tmpdir(), "dewline-copy-"));
afterAll(() => rmSync(directory, { recursive: true }));

describe.each(Object.entries(SCHEMAS))("a table with %s", (name, schema) => {
  const filePath = path.join(directory, name);
  let intactBytes;
  let leafOffsets;

  beforeAll(async () => {
    const sql = openNodeSqlite(filePath);
    await sql.executeScript(`
      PRAGMA page_size = ${PAGE_SIZE}; ${schema};
      WITH RECURSIVE series(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM series WHERE n < ${ROW_COUNT})
      INSERT INTO item SELECT n % 3 + 1, 1700000000 + n * 300, printf('%08x', n * 2654435761 % 4294967296) FROM series`);
    await sql.close();
    intactBytes = readFileSync(filePath);
    leafOffsets = range(PAGE_SIZE, intactBytes.length, PAGE_SIZE).filter(
      (offset) => LEAF_PAGE_TYPES.includes(intactBytes[offset]),
    );
  });

  async function copyFromBytes(bytes) {
    writeFileSync(filePath, bytes);
    const source = openNodeSqlite(filePath);
    const target = openNodeSqlite();
    await target.executeScript(schema);
    const isComplete = await copyTable({
      source,
      target,
      tableName: "item",
      onBatch: async () => undefined,
    }).finally(source.close);
    const rowCount = await queryValue(target, "SELECT count(*) FROM item");
    await target.close();
    return { isComplete, rowCount };
  }

  test("is complete when it is intact", async () => {
    expect(await copyFromBytes(intactBytes)).toEqual({
      isComplete: true,
      rowCount: ROW_COUNT,
    });
  });

  test("is incomplete when rows are overwritten inside a page that still reads", async () => {
    const pageEnd = leafOffsets[3] + PAGE_SIZE;
    const result = await copyFromBytes(
      Buffer.from(intactBytes).fill(0, pageEnd - 200, pageEnd),
    );
    expect(result.isComplete).toBe(false);
    expect(result.rowCount).toBeGreaterThan(ROW_COUNT - 60);
  });

  test("loses only the rows of its damaged pages", () =>
    fc.assert(
      fc.asyncProperty(
        fc.subarray(leafOffsets, { minLength: 1, maxLength: 4 }),
        async (offsets) => {
          const bytes = Buffer.from(intactBytes);
          for (const offset of offsets)
            bytes.fill(0xff, offset, offset + PAGE_SIZE);
          // A row in the parent page is unreachable between two damaged leaves.
          const maxLostCount = sum(
            offsets,
            (offset) => intactBytes.readUInt16BE(offset + 3) + 1,
          );
          const { isComplete, rowCount } = await copyFromBytes(bytes);
          expect(isComplete).toBe(false);
          expect(ROW_COUNT - rowCount).toBeLessThanOrEqual(maxLostCount);
        },
      ),
      { seed: 1, numRuns: 8 },
    ));
});
