import { describeLife } from "@/tests/soak/describeLife";
import { planLife } from "@/tests/soak/planLife";
import { SOAK_FAMILIES } from "@/tests/soak/soakCase";

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

describe.each(SOAK_FAMILIES)("the life of a %s", (family) => {
  test.each(SEEDS)(
    "seed %p leaves every record once, at its true time or marked",
    async (seed) => {
      const { text } = await describeLife(planLife(family, seed));
      expect(text).toMatch(/^Passed$/m);
    },
  );
});
