import { readInformationText } from "@/service/families/shared/deviceInformation";
import { waitForPairing } from "@/service/families/shared/waitForPairing";
import type { Driver } from "@/types/sensor/family.types";
import { buildSerialKey } from "@/utils/sensor/deviceId";
import { INTERVAL, SERVICE_UUID } from "./characteristics";
import { createHistorySource } from "./history";

export const sensirionDriver: Driver = {
  id: "sensirion",
  serviceUuid: SERVICE_UUID,
  capabilities: { usesSystemPairing: true },
  hasAmbiguousAdvert: true,
  async openSession({ gatt }) {
    await waitForPairing(gatt, INTERVAL);
    const firmware = await readInformationText(gatt, "firmware");
    // The DemoBoard can be renamed. Unlike the maker's library, it states a firmware version.
    const mayBeDemoBoard = firmware !== null;
    return {
      async readIdentity() {
        const serialNumber = await readInformationText(gatt, "serialNumber");
        return {
          hardwareKey:
            serialNumber && buildSerialKey("sensirion", serialNumber),
          firmware,
        };
      },
      history: createHistorySource(gatt, mayBeDemoBoard),
    };
  },
};
