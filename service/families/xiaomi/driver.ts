import { HOUR_SECONDS } from "@/constants/time";
import { readInformationText } from "@/service/families/shared/deviceInformation";
import type { Driver } from "@/types/sensor/family.types";
import { requestRecords, SERVICE_UUID } from "./history";
import { LYWSD03MMC } from "./models";

export const xiaomiDriver: Driver = {
  id: "xiaomi",
  serviceUuid: SERVICE_UUID,
  capabilities: {},
  async openSession({ gatt, advert }) {
    const logsTenths = advert.model.name === LYWSD03MMC.name;
    return {
      readIdentity: async () => ({
        hardwareKey: null,
        firmware: await readInformationText(gatt, "firmware"),
      }),
      history: {
        traits: {
          powerLoss: "logErased",
          numbering: "counter",
          rangeSeconds: HOUR_SECONDS,
        },
        // The LYWSD02's temperature step has a single source.
        isUnconfirmed: !logsTenths,
        requestRecords: (request) =>
          requestRecords(gatt, request, logsTenths ? 10 : 1),
      },
    };
  },
};
