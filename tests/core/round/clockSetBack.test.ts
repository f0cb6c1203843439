import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  getOutcomes,
  GOVEE_ADVERT,
  launchRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";
import { advanceTime, skipTime } from "@/tests/support/virtualTime";

registerVirtualTime();

test("a round reads a broadcast-only sensor after the phone's clock was set back", async () => {
  const app = await launchRound([], [GOVEE_ADVERT]);
  const [beacon] = app.simulation.peripherals;
  beacon.isPowered = false;
  await walkRound(app);
  skipTime(-600);
  beacon.isPowered = true;
  void app.facade.round.continueRound();
  await advanceTime(10_000);
  expect(getOutcomes(app)).toEqual({ govee: "read" });
});
