import { readFileSync } from "node:fs";
import path from "node:path";

export function readDataLines(fileName) {
  return readFileSync(
    path.join(process.env.CONFORMANCE_DATA_DIRECTORY, fileName),
    "utf8",
  )
    .trimEnd()
    .split(/\r?\n/);
}

export function readVectors(family) {
  return JSON.parse(readDataLines(`vectors-${family}.json`).join("\n")).vectors;
}
