import { parseArgs } from "node:util";
import {
  installVirtualTime,
  uninstallVirtualTime,
} from "@/tests/support/virtualTime";
import { runSoakCase, SOAK_FAMILIES } from "./soakCase";

const { values: options } = parseArgs({
  options: {
    family: { type: "string", multiple: true, default: SOAK_FAMILIES },
    seed: { type: "string", default: "1" },
    runs: { type: "string", default: "10000" },
  },
});

async function runFamily(family) {
  const totals = { runs: 0, downloads: 0, records: 0, failures: 0 };
  for (
    let seed = Number(options.seed);
    totals.runs < Number(options.runs);
    seed++
  ) {
    totals.runs++;
    installVirtualTime();
    try {
      const { recordCount, attemptCount } = await runSoakCase(family, seed);
      totals.records += recordCount;
      totals.downloads += attemptCount;
    } catch (error) {
      totals.failures++;
      process.exitCode = 1;
      console.error(
        `FAILED --family ${family} --seed ${seed} --runs 1: ${error.message}`,
      );
    }
    uninstallVirtualTime();
  }
  console.log(family, totals);
}

async function runSoak() {
  for (const family of options.family) await runFamily(family);
}

runSoak();
