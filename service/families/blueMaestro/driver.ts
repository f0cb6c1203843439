import type { Driver } from "@/types/sensor/family.types";
import { createHistorySource } from "./history";
import { SERVICE_UUID } from "./receiveTransfer";

export const blueMaestroDriver: Driver = {
  id: "bluemaestro",
  serviceUuid: SERVICE_UUID,
  capabilities: {},
  openSession: async (context) => ({
    readIdentity: async () => ({ hardwareKey: null, firmware: null }),
    history: createHistorySource(context),
  }),
};
