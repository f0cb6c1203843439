import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildFridge,
  getOutcomes,
  launchRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";

registerVirtualTime();

describe("a round that starts after five scans in 30 s", () => {
  let app;
  beforeEach(async () => {
    app = await launchRound([buildFridge()]);
    for (let count = 1; count < 5; count++) await app.scanSensors();
  });

  test("reads its sensor once Android allows the scan", async () => {
    await walkRound(app, 40_000);
    expect(getOutcomes(app)).toEqual({ 0: "read" });
  });

  test("does not call its sensor not heard when it is stopped before that", async () => {
    await walkRound(app, 20_000);
    expect(getOutcomes(app)).toEqual({ 0: "notRead" });
  });

  test("does not count the wait as a full scan", async () => {
    await walkRound(app, 20_000);
    expect(app.core.lastFullScanAt.getValue()).toBeNull();
  });
});
