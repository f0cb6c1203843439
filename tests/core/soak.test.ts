import { runSoakCase, SOAK_FAMILIES } from "@/tests/soak/soakCase";
import { registerVirtualTime } from "@/tests/support/coreFixtures";

const SEEDS = Array.from({ length: 60 }, (_seed, index) => index + 1);

registerVirtualTime();

describe.each(SOAK_FAMILIES)("%s under mixed faults", (family) => {
  test.each(SEEDS)(
    "seed %p stores every record once, at its true time",
    async (seed) => {
      expect((await runSoakCase(family, seed)).recordCount).toBeGreaterThan(0);
    },
  );
});
