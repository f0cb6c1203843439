import path from "node:path";
import { expect, test } from "@playwright/test";
import { readLogReport } from "@/scripts/logReport";
import { readDataLines } from "./dataFiles";

// The expected figures assume this zone where a file states none.
process.env.TZ = "Europe/Berlin";

const ANSWER_OPTIONS = {
  C: { unit: "C" },
  F: { unit: "F" },
  "day first": { dateOrder: "dmy" },
  "month first": { dateOrder: "mdy" },
  "local wall time": { timeZone: { kind: "phone" } },
  "fixed UTC+01:00": { timeZone: { kind: "fixed", offsetSeconds: 3600 } },
};

/** The permitted refusals that the reader makes use of. It must read the other files. */
const REFUSAL_CAUSES = { "rows have more cells than the header": "extraCells" };

for (const line of readDataLines("exports/expected.jsonl")) {
  const { file, questions, mayRefuse, expect: expected } = JSON.parse(line);
  const filePath = path.join(
    process.env.CONFORMANCE_DATA_DIRECTORY,
    "exports",
    file,
  );
  const cause = REFUSAL_CAUSES[mayRefuse];
  if (cause) {
    test(`${file} is refused because ${mayRefuse}`, async () => {
      await expect(readLogReport(filePath)).rejects.toMatchObject({
        refusal: { cause },
      });
    });
    continue;
  }

  test(`${file} raises the expected questions`, async () => {
    const report = await readLogReport(filePath);
    expect(report.questions.map(({ ask }) => ask)).toEqual(
      questions.map(({ ask }) => ask),
    );
  });

  test(`${file} has the expected figures once they are answered`, async () => {
    const options = Object.assign(
      {},
      ...questions.map(({ answer }) => ANSWER_OPTIONS[answer]),
    );
    expect(await readLogReport(filePath, options)).toEqual({
      ...expected,
      questions: [],
    });
  });
}
