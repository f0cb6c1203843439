import { HOUR_SECONDS } from "@/constants/time";
import { NearbyTracker } from "@/service/scan/NearbyTracker";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { GOVEE_ADVERT } from "@/tests/support/core/roundFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const SCAN_RESPONSE = {
  bleId: GOVEE_ADVERT.id,
  localName: "Shelf",
  cachedName: null,
  rssi: -60,
  isConnectable: false,
  manufacturerSections: [],
  serviceData: {},
  serviceUuids: [],
};

describe("a packet without a reading", () => {
  let tracker;
  const getAddedSeconds = () =>
    tracker.findSensor(GOVEE_ADVERT.id).measuredAt.temperature - START_TIME;

  beforeEach(() => {
    const payload = Uint8Array.from(
      Buffer.from(GOVEE_ADVERT.manufacturerData, "hex"),
    );
    tracker = new NearbyTracker();
    tracker.handleAdvert({
      ...SCAN_RESPONSE,
      manufacturerSections: [new DataView(payload.buffer)],
    });
  });

  test("does not make the reading of an hour ago a present one", () => {
    skipTime(HOUR_SECONDS);
    tracker.handleAdvert(SCAN_RESPONSE);
    expect(getAddedSeconds()).toBe(0);
  });

  test("does not keep a reading present by being repeated", () => {
    for (let index = 0; index < 100; index++) {
      skipTime(5);
      tracker.handleAdvert(SCAN_RESPONSE);
    }
    expect(getAddedSeconds()).toBe(15);
  });
});
