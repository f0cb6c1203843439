// The options are documented in docs/figures.md.
import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { group, range, sum } from "d3-array";
import * as v from "valibot";
import { describeTrial } from "./describeTrial";
import { planTrial } from "./planTrial";
import { shrinkTrial } from "./shrinkTrial";
import { SOAK_FAMILIES } from "./soakCase";

const BATCH_SEED_COUNT = 250;
const LISTED_SEED_COUNT = 12;

const countSchema = v.pipe(
  v.string(),
  v.toNumber(),
  v.integer(),
  v.minValue(1),
);
const optionsSchema = v.object({
  family: v.optional(v.array(v.picklist(SOAK_FAMILIES)), SOAK_FAMILIES),
  "first-seed": v.optional(countSchema, "1"),
  count: v.optional(countSchema, "10000"),
  workers: v.optional(countSchema, String(availableParallelism())),
  story: v.optional(v.array(countSchema)),
  shrink: v.optional(v.boolean()),
});

function parseOptions() {
  const { values } = parseArgs({
    options: {
      family: { type: "string", multiple: true },
      "first-seed": { type: "string" },
      count: { type: "string" },
      workers: { type: "string" },
      story: { type: "string", multiple: true },
      shrink: { type: "boolean" },
    },
  });
  const result = v.safeParse(optionsSchema, values);
  if (!result.success) throw new Error(v.summarize(result.issues));
  return result.output;
}

function printFamilyResult(family, results) {
  const sumField = (field) => sum(results, (result) => result[field]);
  const failures = results.flatMap((result) => result.failures);
  const markedPercent =
    (100 * sumField("markedCount")) / sumField("recordCount");
  const cpuMsPerSeed = sumField("cpuMs") / sumField("seedCount");
  console.log(
    `${family}: ${failures.length} of ${sumField("seedCount")} seeds failed, ${sumField("truncatedCount")} ended early; ${sumField("recordCount")} records, ` +
      `${markedPercent.toFixed(1)} % marked; ${cpuMsPerSeed.toFixed(1)} ms of CPU a seed`,
  );
  for (const [kind, cases] of group(failures, (failure) => failure.kind)) {
    const seeds = cases.slice(0, LISTED_SEED_COUNT).map(({ seed }) => seed);
    console.log(`  ${cases.length} ${kind}, such as seeds ${seeds.join(" ")}`);
    process.exitCode = 1;
  }
}

async function runSoak({ family: families, count, workers, ...options }) {
  const batches = families.flatMap((family) =>
    range(0, count, BATCH_SEED_COUNT).map((offset) => ({
      family,
      firstSeed: options["first-seed"] + offset,
      seedCount: Math.min(BATCH_SEED_COUNT, count - offset),
    })),
  );
  const resultsByFamily = new Map(families.map((family) => [family, []]));

  async function runWorker() {
    const worker = fork(require.resolve("./worker"));
    worker.on("exit", (exitCode) => {
      if (exitCode !== 0)
        throw new Error(`Worker ended with exitCode=${exitCode}`);
    });
    while (batches.length > 0) {
      worker.send(batches.shift());
      const [result] = await once(worker, "message");
      const results = resultsByFamily.get(result.family);
      results.push(result);
      if (sum(results, ({ seedCount }) => seedCount) === count)
        printFamilyResult(result.family, results);
    }
    worker.disconnect();
  }
  await Promise.all(range(Math.min(workers, batches.length)).map(runWorker));
}

async function printStories({ family: families, story: seeds, shrink }) {
  for (const family of families) {
    for (const seed of seeds) {
      const trial = planTrial(family, seed);
      const { text, error } = await describeTrial(
        shrink ? await shrinkTrial(trial) : trial,
      );
      console.log(text);
      if (error) process.exitCode = 1;
    }
  }
}

const options = parseOptions();
void (options.story ? printStories(options) : runSoak(options));
