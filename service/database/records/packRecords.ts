// SQLite parses a JSON array once for each column taken from it, which doubles the cost of an insert.
// So each record travels as one integer, in which a field has only the bits that its range in the batch needs.
import { cumsum } from "d3-array";
import type { RecordColumns } from "@/types/history/record.types";
import type { SqlValue } from "@/types/platform/database.types";

const SAFE_INTEGER_BIT_COUNT = 53;

/** A value is encoded as its difference from `base`, and null as 0. A constant field is just `base`, and has no bits. */
interface Field {
  values: (number | null)[];
  base: number | null;
  bitCount: number;
}

function measureField(values: Field["values"]): Field {
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value === null) continue;
    if (!Number.isInteger(value))
      throw new RangeError(`value=${value} is not an integer`);
    if (value < min) min = value;
    if (value > max) max = value;
  }
  const isConstant = min > max || (min === max && !values.includes(null));
  return isConstant
    ? { values, base: values[0], bitCount: 0 }
    : { values, base: min - 1, bitCount: (max - min + 1).toString(2).length };
}

/** Returns SQL that decodes a field. Its bit offset, mask and base are three consecutive parameters. */
function selectField({ values, bitCount }: Field, index: number): string {
  const [offset, mask, base] = [4, 5, 6].map((first) => first + 3 * index);
  if (bitCount === 0) return `?${base}`;
  const code = `(value >> ?${offset} & ?${mask})`;
  return `?${base} + ${values.includes(null) ? `nullif(${code}, 0)` : code}`;
}

/** Returns the statement that inserts the records, or null when they vary too much to share one. */
export function packRecords(
  sensorId: number,
  columns: RecordColumns,
): { statement: string; parameters: SqlValue[] } | null {
  const { timestamps } = columns;
  const stepSeconds = Math.round(
    (timestamps[timestamps.length - 1] - timestamps[0]) /
      Math.max(1, timestamps.length - 1),
  );
  const fields = [
    timestamps.map((timestamp, index) => timestamp - index * stepSeconds),
    columns.temperatures,
    columns.humidities,
    columns.batteryPercents,
    columns.clockShifts,
  ].map(measureField);
  const offsets = [0, ...cumsum(fields, (field) => field.bitCount)];
  if (offsets[fields.length] > SAFE_INTEGER_BIT_COUNT) return null;

  const codes = new Array<number>(timestamps.length).fill(0);
  fields.forEach(({ values, base, bitCount }, fieldIndex) => {
    if (base === null || bitCount === 0) return;
    const scale = 2 ** offsets[fieldIndex];
    for (let index = 0; index < values.length; index++)
      codes[index] += ((values[index] ?? base) - base) * scale;
  });
  return {
    // OFFSET keeps SQLite from flattening the subquery, which would parse `value` again for every field.
    statement: `INSERT INTO record (sensor_id, timestamp, temperature, humidity, battery_percent, clock_shift)
      SELECT ?1, key * ?3 + ${fields.map(selectField).join()}
      FROM (SELECT key, value FROM json_each(?2) LIMIT -1 OFFSET 0)`,
    parameters: [
      sensorId,
      JSON.stringify(codes),
      stepSeconds,
      ...fields.flatMap(({ base, bitCount }, fieldIndex) => [
        offsets[fieldIndex],
        2 ** bitCount - 1,
        base,
      ]),
    ],
  };
}
