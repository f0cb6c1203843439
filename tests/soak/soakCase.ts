import { FAMILY_PROFILES } from "./familyProfiles";
import { planTrial } from "./planTrial";
import { runTrial } from "./runTrial";

export const SOAK_FAMILIES = Object.keys(FAMILY_PROFILES);

export const getFailureKind = (error) => error.message.split(/[:\n]/)[0];

/** Runs consecutive seeds of one family. Resolves to their totals and failures. */
export async function runSeeds({ family, firstSeed, seedCount }) {
  const result = {
    family,
    seedCount,
    recordCount: 0,
    markedCount: 0,
    truncatedCount: 0,
  };
  const failures = [];
  const cpuBefore = process.cpuUsage();
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    try {
      const counts = await runTrial(planTrial(family, seed));
      result.recordCount += counts.recordCount;
      result.markedCount += counts.markedCount;
      if (!counts.isComplete) result.truncatedCount++;
    } catch (error) {
      failures.push({ seed, kind: getFailureKind(error) });
    }
  }
  const { user, system } = process.cpuUsage(cpuBefore);
  return { ...result, failures, cpuMs: (user + system) / 1000 };
}
