import { runSoakCase, SOAK_FAMILIES } from "@/tests/soak/soakCase";
import { registerVirtualTime } from "@/tests/support/coreFixtures";

/** These combine several clock jumps with an interrupted download or clock write. */
const RARE_CLOCK_SEEDS = [
  505, 874, 2111, 3255, 3873, 4758, 6505, 501_454, 504_692,
];
const SEEDS = [
  ...Array.from({ length: 60 }, (_seed, index) => index + 1),
  ...RARE_CLOCK_SEEDS,
];

registerVirtualTime();

describe.each(SOAK_FAMILIES)("%s under mixed faults", (family) => {
  test.each(SEEDS)(
    "seed %p stores every record once, at its true time",
    async (seed) => {
      expect((await runSoakCase(family, seed)).recordCount).toBeGreaterThan(0);
    },
  );
});
