import { format } from "date-fns/format";
import fc from "fast-check";
import Papa from "papaparse";
import {
  formatIsoTime,
  inspectLog,
  readChannels,
  readLogRecords,
  readRefusal,
} from "@/tests/support/logFiles";
import { DATE_LOCALES } from "@/utils/format/formatter";

const TIME_PATTERNS = [
  ["ymd", "yyyy-MM-dd HH:mm:ss"],
  ["ymd", "yyyy-MM-dd'T'HH:mm:ssxxx"],
  ["dmy", "dd.MM.yy HH:mm:ss"],
  ["dmy", "d MMM yyyy H:mm:ss"],
  ["dmy", "EEEE, d MMMM yyyy HH:mm:ss"],
  ["mdy", "M/d/yyyy h:mm:ss a"],
];
/** Shortly before each clock change, so that many logs cross one. */
const START_TIMES = ["2025-03-29T20:00Z", "2025-10-25T20:00Z"].map(
  (text) => Date.parse(text) / 1000,
);

const logArbitrary = fc.record({
  startTime: fc.oneof(
    fc.constantFrom(...START_TIMES),
    fc.integer({ min: 1_600_000_000, max: 1_790_000_000 }),
  ),
  stepSeconds: fc.constantFrom(7, 600, 900, 1800, 3600, 7200),
  values: fc.array(
    fc.tuple(
      fc.integer({ min: -8000, max: 8000 }),
      fc.integer({ min: 0, max: 10_000 }),
    ),
    { minLength: 1, maxLength: 50, size: "max" },
  ),
  timePattern: fc.constantFrom(...TIME_PATTERNS),
  language: fc.constantFrom(...Object.keys(DATE_LOCALES)),
  delimiter: fc.constantFrom(",", ";", "\t"),
  decimalMark: fc.constantFrom(".", ","),
  newline: fc.constantFrom("\n", "\r\n", "\r"),
  quotes: fc.boolean(),
  title: fc.constantFrom([], [["Cold room"], [""]]),
});

function writeLog({
  startTime,
  stepSeconds,
  values,
  timePattern,
  language,
  decimalMark,
  title,
  ...config
}) {
  const rows = values.map((pair, index) => [
    format((startTime + index * stepSeconds) * 1000, timePattern[1], {
      locale: DATE_LOCALES[language],
    }),
    ...pair.map((value) => (value / 100).toFixed(2).replace(".", decimalMark)),
  ]);
  return Papa.unparse(
    [...title, ["Time", "Temp (°C)", "RH (%)"], ...rows],
    config,
  );
}

function listRecords({ startTime, stepSeconds, values }) {
  return values.map((pair, index) => [
    formatIsoTime(startTime + index * stepSeconds),
    ...pair,
  ]);
}

/** Answers only what the reader asks, so that a wrong guess shows. */
async function answerQuestions(content, log) {
  const answers = {
    unit: "C",
    dateOrder: log.timePattern[0],
    timeZone: { kind: "phone" },
  };
  const options = {};
  for (;;) {
    const [question] = (await inspectLog(content, options)).questions;
    if (!question) return options;
    options[question] = answers[question];
  }
}

test("a log is read back exactly, however it is spelled", async () => {
  await fc.assert(
    fc.asyncProperty(logArbitrary, async (log) => {
      const text = writeLog(log);
      expect(
        await readLogRecords(text, await answerQuestions(text, log)),
      ).toEqual(listRecords(log));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("a file that is cut off in its last line yields no wrong record", async () => {
  const longLogArbitrary = logArbitrary.filter(
    ({ values }) => values.length > 2,
  );
  await fc.assert(
    fc.asyncProperty(
      longLogArbitrary,
      fc.integer({ min: 1, max: 25 }),
      async (log, cutLength) => {
        const text = writeLog(log).slice(0, -cutLength);
        const records = await readLogRecords(
          text,
          await answerQuestions(text, log),
        );
        expect(records).toEqual(listRecords(log).slice(0, records.length));
      },
    ),
    { seed: 2, numRuns: 100 },
  );
});

test("a damaged file is refused with a cause, or yields what its preview counts", async () => {
  const editsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(logArbitrary, editsArbitrary, async (log, edits) => {
      const bytes = Buffer.from(writeLog(log));
      for (const [position, byte] of edits)
        bytes[position % bytes.length] = byte;
      const options = {
        unit: "C",
        dateOrder: log.timePattern[0],
        timeZone: { kind: "phone" },
      };
      if (await readRefusal(bytes, options)) return;
      for (const { records, recordCount } of await readChannels(
        bytes,
        options,
      )) {
        const distinctCount = new Set(records.map(([time]) => time)).size;
        expect([records.length, distinctCount]).toEqual([
          recordCount,
          recordCount,
        ]);
      }
    }),
    { seed: 3, numRuns: 150 },
  );
});

test("random bytes and text are refused with a cause", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.uint8Array({ size: "large" }), fc.string({ size: "large" })),
      async (content) => {
        expect(await readRefusal(content)).toHaveProperty("cause");
      },
    ),
    { seed: 4, numRuns: 200 },
  );
});
