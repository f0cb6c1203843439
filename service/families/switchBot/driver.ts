import type { Driver } from "@/types/sensor/family.types";
import { createHistorySource } from "./history";
import { SectionReader } from "./SectionReader";

const [SERVICE_UUID, REQUEST_UUID, RESPONSE_UUID] = [
  "0d00",
  "0002",
  "0003",
].map((infix) => `cba2${infix}-224d-11e6-9fb8-0002a5d5c51b`);

/** The maker's locks have this service too, so only models known to be meters list this driver. */
export const switchBotDriver: Driver = {
  id: "switchbot",
  serviceUuid: SERVICE_UUID,
  capabilities: {},
  hasAmbiguousAdvert: true,
  async openSession({ gatt }) {
    const channel = gatt.openChannel(
      {
        serviceUuid: SERVICE_UUID,
        characteristicUuid: REQUEST_UUID,
        withResponse: true,
      },
      { serviceUuid: SERVICE_UUID, characteristicUuid: RESPONSE_UUID },
    );
    // An encrypted meter then fails while connecting, not in the download.
    await new SectionReader(channel).listSectionNumbers();
    return {
      readIdentity: async () => ({ hardwareKey: null, firmware: null }),
      history: createHistorySource(channel),
    };
  },
};
