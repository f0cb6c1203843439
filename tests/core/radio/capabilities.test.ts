import { findFamily } from "@/service/families/familyRegistry";
import {
  getCapabilities,
  getLogRestriction,
  hasUnreadLimits,
  isLoggerBusy,
} from "@/service/sensors/capabilities";

const LOGGER = {
  model: findFamily("reference").defaultModel,
  lastSeenAt: 100,
  connectableAt: 0,
};

test.each([
  [{}, null],
  [{ hasEncryptedLog: true }, "logEncrypted"],
  [{ lacksService: true, lastDownloadAt: null }, "serviceMissing"],
  [{ lacksService: true, lastDownloadAt: 1 }, null],
])(
  "a logger that is stored as %j has the restriction %p",
  (stored, expected) => {
    expect(getLogRestriction(LOGGER, stored)).toBe(expected);
  },
);

describe("a sensor that lacks its family's service", () => {
  const STORED = { lacksService: true };

  test("has no capabilities", () => {
    expect(getCapabilities(LOGGER, STORED)).toBeNull();
  });

  test("is never busy", () => {
    expect(isLoggerBusy(LOGGER, STORED)).toBe(false);
  });
});

test.each([
  [{}, true],
  [{ settings: {} }, false],
  [{ lacksService: true }, false],
  [{ familyId: "ruuvi" }, false],
])(
  "out of range, a sensor that is stored as %j may hold unread limits: %p",
  (stored, expected) => {
    expect(
      hasUnreadLimits(undefined, { familyId: "reference", ...stored }),
    ).toBe(expected);
  },
);
