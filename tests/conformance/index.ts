import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

const dataDirectory = path.resolve(process.argv[2] ?? ".");

if (existsSync(path.join(dataDirectory, "adverts.jsonl"))) {
  const env = { ...process.env, CONFORMANCE_DATA_DIRECTORY: dataDirectory };
  process.exitCode =
    spawnSync("npx playwright test --project conformance", {
      env,
      shell: true,
      stdio: "inherit",
    }).status ?? 1;
} else {
  console.error(
    `adverts.jsonl is not in ${dataDirectory}. Usage: npm run conformance -- <data directory>`,
  );
  process.exitCode = 2;
}
