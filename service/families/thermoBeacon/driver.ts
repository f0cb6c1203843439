import { AGE_LOG_TRAITS } from "@/service/families/shared/evenLog";
import type { Driver } from "@/types/sensor/family.types";
import { expandUuid } from "@/utils/binary/bytes";
import { requestRecords } from "./history";

/** The advert lists `fff0`, which is not the service to open. */
const [SERVICE_UUID, REQUEST_UUID, RESPONSE_UUID] = [
  "ffe0",
  "fff5",
  "fff3",
].map(expandUuid);

export const thermoBeaconDriver: Driver = {
  id: "thermobeacon",
  serviceUuid: SERVICE_UUID,
  capabilities: {},
  async openSession({ gatt, advert }) {
    const channel = gatt.openChannel(
      {
        serviceUuid: SERVICE_UUID,
        characteristicUuid: REQUEST_UUID,
        withResponse: true,
      },
      { serviceUuid: SERVICE_UUID, characteristicUuid: RESPONSE_UUID },
    );
    return {
      readIdentity: async () => ({ hardwareKey: null, firmware: null }),
      history: {
        traits: AGE_LOG_TRAITS,
        // Only one history response is published.
        isUnconfirmed: true,
        requestRecords: (request) => requestRecords(channel, request, advert),
      },
    };
  },
};
