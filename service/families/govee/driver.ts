import type {
  GattClient,
  WritableCharacteristic,
} from "@/types/bluetooth/gatt.types";
import type { Driver } from "@/types/sensor/family.types";
import { AppError, hasErrorCode } from "@/utils/async/appError";
import { createHistorySource } from "./history";
import { CODES, encodeMessage, parseFirmwareVersion } from "./protocol";

const UUID_PREFIX = "494e5445-4c4c-495f-524f-434b535f";
const SERVICE_UUID = `${UUID_PREFIX}4857`;
const ENCRYPTION_SERVICE_UUID = "00010203-0405-0607-0809-0a0b0c0d1910";
/** The models whose history appears in no capture or working client. */
const UNCONFIRMED_MODEL_PATTERN = /^H(5072|510[1-3]|5179)$/;

const [SETTINGS, CONTROL, DATA] = ["2011", "2012", "2013"].map(
  (suffix): WritableCharacteristic => ({
    serviceUuid: SERVICE_UUID,
    characteristicUuid: UUID_PREFIX + suffix,
    // Some models ignore a write without response.
    withResponse: true,
  }),
);

/** Doubles as the test for encrypted firmware, which answers no plain request. */
async function readFirmwareVersion(gatt: GattClient): Promise<string> {
  try {
    return await gatt
      .openChannel(SETTINGS)
      .sendRequest(encodeMessage(CODES.firmware), parseFirmwareVersion);
  } catch (error) {
    if (
      hasErrorCode(error, "responseTimeout") &&
      gatt.serviceUuids.includes(ENCRYPTION_SERVICE_UUID)
    )
      throw new AppError(
        "logEncrypted",
        "The sensor has the encryption service and did not answer code=0xAA0E",
      );
    throw error;
  }
}

export const goveeDriver: Driver = {
  id: "govee",
  serviceUuid: SERVICE_UUID,
  capabilities: {},
  hasAmbiguousAdvert: true,
  async openSession({ gatt, advert }) {
    const firmware = await readFirmwareVersion(gatt);
    return {
      readIdentity: async () => ({ hardwareKey: null, firmware }),
      history: {
        ...createHistorySource(
          gatt.openChannel(CONTROL),
          gatt.openSubscription(DATA),
        ),
        isUnconfirmed: UNCONFIRMED_MODEL_PATTERN.test(advert.model.name ?? ""),
      },
    };
  },
};
