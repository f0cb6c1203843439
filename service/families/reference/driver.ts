import {
  DEFAULT_INTERVALS_MS,
  DEFAULT_TX_POWERS_DBM,
} from "@/constants/bluetooth";
import { readInformationText } from "@/service/families/shared/deviceInformation";
import type { GattClient } from "@/types/bluetooth/gatt.types";
import type { Driver, SettingsChannel } from "@/types/sensor/family.types";
import { createLazyGetter } from "@/utils/async/lazy";
import { decodeUtf8, encodeUtf8 } from "@/utils/binary/bytes";
import { buildSerialKey } from "@/utils/sensor/deviceId";
import { createHistorySource } from "./history";
import {
  CHARACTERISTICS,
  decodeAlarms,
  decodeRadio,
  encodeAlarms,
  encodeRadio,
  SERVICE_UUID,
} from "./protocol";

function parseAuthResponse(value: DataView): boolean | undefined {
  const response = decodeUtf8(value);
  if (response === "OK") return true;
  return response === "FAIL" ? false : undefined;
}

function createSettingsChannel(gatt: GattClient): SettingsChannel {
  return {
    readConfig: async () => ({
      name: decodeUtf8(await gatt.readValue(CHARACTERISTICS.name)),
      unit:
        decodeUtf8(await gatt.readValue(CHARACTERISTICS.unit)) === "F"
          ? "F"
          : "C",
      alarms: decodeAlarms(await gatt.readValue(CHARACTERISTICS.alarms)),
      radio: decodeRadio(await gatt.readValue(CHARACTERISTICS.radio)),
      radioOptions: {
        intervalsMs: DEFAULT_INTERVALS_MS,
        txPowersDbm: DEFAULT_TX_POWERS_DBM,
      },
    }),
    async writeSettings({ name, unit, alarms, radio }) {
      if (name) await gatt.writeValue(CHARACTERISTICS.name, encodeUtf8(name));
      if (unit) await gatt.writeValue(CHARACTERISTICS.unit, encodeUtf8(unit));
      if (alarms)
        await gatt.writeValue(CHARACTERISTICS.alarms, encodeAlarms(alarms));
      if (radio)
        await gatt.writeValue(CHARACTERISTICS.radio, encodeRadio(radio));
    },
  };
}

export const referenceDriver: Driver = {
  id: "reference",
  serviceUuid: SERVICE_UUID,
  requiresManualRetry: true,
  capabilities: {
    password: { minBytes: 1, maxBytes: 20 },
    name: { minBytes: 1, maxBytes: 20 },
    alarms: { step: 1, humidityRange: [0, 10_000], hasLowBatteryAlarm: true },
  },
  async openSession({ gatt }) {
    const authChannel = gatt.openChannel(CHARACTERISTICS.auth);
    // The sensor refuses these subscriptions until authentication has succeeded.
    const getControlChannel = createLazyGetter(() =>
      gatt.openChannel(CHARACTERISTICS.historyControl),
    );
    const getFrameReader = createLazyGetter(() =>
      gatt.openSubscription(CHARACTERISTICS.historyData),
    );
    return {
      verifyPassword: (password) =>
        authChannel.sendRequest(encodeUtf8(password), parseAuthResponse),
      async readIdentity() {
        const serialNumber = await readInformationText(gatt, "serialNumber");
        return {
          hardwareKey:
            serialNumber && buildSerialKey("reference", serialNumber),
          firmware: await readInformationText(gatt, "firmware"),
        };
      },
      settings: createSettingsChannel(gatt),
      history: createHistorySource({
        getControlChannel,
        getFrameReader,
      }),
    };
  },
};
