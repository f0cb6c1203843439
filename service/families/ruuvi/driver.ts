import { readInformationText } from "@/service/families/shared/deviceInformation";
import type { Driver } from "@/types/sensor/family.types";
import { createHistorySource } from "./history";

const SERVICE_UUID = "6e400001-b5a3-f393-e0a9-e50e24dcca9e";
const REQUEST_UUID = "6e400002-b5a3-f393-e0a9-e50e24dcca9e";
const RESPONSE_UUID = "6e400003-b5a3-f393-e0a9-e50e24dcca9e";

/** Firmware before 3.29.3 erases its log when the link drops. An unknown version counts as affected. */
function hasLogEraseDefect(firmware: string | null): boolean {
  const match = firmware?.match(/(\d+)\.(\d+)\.(\d+)/);
  if (!match) return true;
  const [major, minor, patch] = match.slice(1).map(Number);
  if (major !== 3) return major < 3;
  return minor === 29 ? patch < 3 : minor < 29;
}

export const ruuviDriver: Driver = {
  id: "ruuvi",
  serviceUuid: SERVICE_UUID,
  // The subscription, or else the disconnect, must come within 12 s. Log messages fit the default MTU.
  linkProfile: { discoveryTimeoutMs: 9000, negotiatesThroughput: false },
  capabilities: {},
  async openSession({ gatt }) {
    // Subscribe first: a tag without a subscriber restarts after 12 s, which erases its log.
    const channel = gatt.openChannel(
      {
        serviceUuid: SERVICE_UUID,
        characteristicUuid: REQUEST_UUID,
        withResponse: true,
      },
      { serviceUuid: SERVICE_UUID, characteristicUuid: RESPONSE_UUID },
    );
    const firmware = await readInformationText(gatt, "firmware");
    const erasesLogOnDisconnect = hasLogEraseDefect(firmware);
    return {
      readIdentity: async () => ({
        hardwareKey: null,
        firmware: firmware?.replace(/^Ruuvi FW v?/, "") ?? null,
        erasesLogOnDisconnect,
      }),
      history: createHistorySource(channel, erasesLogOnDisconnect),
    };
  },
};
