import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { registerDevice } from "@/tests/support/core/storageFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const RESTORED = { isFromBackup: true };

describe.each([
  ["older", (profiles) => profiles],
  ["newer", (profiles) => profiles.toReversed()],
])(
  "when the first of two merged profiles is the %s entry",
  (_age, orderProfiles) => {
    test.each([
      [
        "this phone's outranks a restored one",
        { lastSeenAt: 10, customName: "A" },
        { ...RESTORED, lastSeenAt: 20, customName: "B" },
        { customName: "A", isFromBackup: false },
      ],
      [
        "the more recently seen one applies",
        { lastSeenAt: START_TIME, customName: "A" },
        { lastSeenAt: 10, customName: "B" },
        { customName: "A" },
      ],
      [
        "an unknown value is taken from the other",
        {},
        { ...RESTORED, firmware: "1.2" },
        { firmware: "1.2" },
      ],
      [
        "either one keeps spot readings",
        {},
        { ...RESTORED, keepsSpotReadings: true },
        { keepsSpotReadings: true },
      ],
      [
        "the later download counts",
        { lastDownloadAt: 10 },
        { ...RESTORED, lastDownloadAt: 20 },
        { lastDownloadAt: 20 },
      ],
      [
        "this phone's removal from the round stays",
        { isRoundMember: false },
        { ...RESTORED, isRoundMember: true },
        { isRoundMember: false },
      ],
      [
        "a restored member joins the round",
        {},
        { ...RESTORED, isRoundMember: true },
        { isRoundMember: true },
      ],
      [
        "a restored removal decides nothing",
        {},
        { ...RESTORED, isRoundMember: false },
        { isRoundMember: null },
      ],
      [
        "a restored removal yields to a restored member",
        { ...RESTORED, lastSeenAt: 20, isRoundMember: false },
        { ...RESTORED, isRoundMember: true },
        { isRoundMember: true },
      ],
      [
        "two restored removals stay",
        { ...RESTORED, isRoundMember: false },
        { ...RESTORED, isRoundMember: false },
        { isRoundMember: false },
      ],
      [
        "this phone's member stays one",
        { isRoundMember: true },
        RESTORED,
        { isRoundMember: true },
      ],
      [
        "no spot readings are kept unless one keeps them",
        {},
        RESTORED,
        { keepsSpotReadings: false },
      ],
      [
        "a download at a future time does not count",
        { lastDownloadAt: 10 },
        { ...RESTORED, lastDownloadAt: START_TIME + 301 },
        { lastDownloadAt: 10 },
      ],
    ])("%s", async (_rule, first, second, expected) => {
      const app = await launchApp();
      const [older, newer] = orderProfiles([first, second]);
      await registerDevice(app.core, "id of A", [], older);
      await registerDevice(app.core, "id of B", [], newer);
      await registerDevice(app.core, "id of A", ["id of B"]);
      expect(app.core.registry.sensors.getValue()).toMatchObject([expected]);
    });
  },
);
