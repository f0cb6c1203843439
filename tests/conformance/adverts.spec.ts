import { execSync } from "node:child_process";
import { expect, test } from "@playwright/test";
import { readDataLines } from "./dataFiles";

const DEFAULT_TOLERANCE = 0.006;

function matchesSample(
  actual,
  { family, expect: expected, tolerance = DEFAULT_TOLERANCE },
) {
  if (actual === null || expected === null) return actual === expected;
  const matchesField = ([key, value]) =>
    value === null || actual[key] === null
      ? actual[key] === value
      : Math.abs(actual[key] - value) <= tolerance;
  return (
    actual.family === family && Object.entries(expected).every(matchesField)
  );
}

const lines = readDataLines("adverts.jsonl");

test(`npm run decode gets all ${lines.length} sample adverts right`, () => {
  const results = execSync("npm run -s decode", {
    input: lines.join("\n"),
    encoding: "utf8",
  })
    .trimEnd()
    .split("\n");
  const mismatches = lines.flatMap((line, index) =>
    matchesSample(JSON.parse(results[index]), JSON.parse(line))
      ? []
      : `${line} gave ${results[index]}`,
  );
  expect(mismatches).toEqual([]);
});
