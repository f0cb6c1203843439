import { cross } from "d3-array";
import { describeTrial } from "@/tests/soak/describeTrial";
import { planTrial } from "@/tests/soak/planTrial";
import { SOAK_FAMILIES } from "@/tests/soak/soakCase";

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
/** A backup that returns to its phone after an erased log, and a backup of a deleted history. */
const RARE_TRIALS = [
  ["xiaomi", 37],
  ["ruuvi", 143],
  // A backup from a phone that is an hour ahead connects two downloads of a full, flat log.
  ["kbeacon", 51_985],
];

test.each([...cross(SOAK_FAMILIES, SEEDS), ...RARE_TRIALS])(
  "the trial of a %s with seed %p leaves every record once, at its true time or marked",
  async (family, seed) => {
    const { text } = await describeTrial(planTrial(family, seed));
    expect(text).toMatch(/^Passed$/m);
  },
);
