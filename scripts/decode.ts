import { createInterface } from "node:readline";
import { decodeAdvertLine } from "./advertLine";

let lineNumber = 0;

createInterface({ input: process.stdin }).on("line", (line) => {
  lineNumber++;
  const json = line.trim();
  if (json === "") return;
  try {
    console.log(JSON.stringify(decodeAdvertLine(JSON.parse(json))));
  } catch (error) {
    // An invalid line still prints a result, so that the output stays aligned with the input.
    console.log("null");
    console.error(`Line ${lineNumber}: ${String(error)}`);
    process.exitCode = 1;
  }
});
