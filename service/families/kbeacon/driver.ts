import { readInformationBytes } from "@/service/families/shared/deviceInformation";
import type { Driver, DriverContext } from "@/types/sensor/family.types";
import { AppError } from "@/utils/async/appError";
import { waitForDelay } from "@/utils/async/timeout";
import {
  createView,
  encodeUtf8,
  expandUuid,
  readMacAddress,
  sliceBytes,
} from "@/utils/binary/bytes";
import { isMacAddress } from "@/utils/sensor/deviceId";
import { runHandshake } from "./authentication";
import { createHistorySource } from "./history";
import { createSettingsChannel, readGeneralParameters } from "./settings";
import { createTransport } from "./transport";

const SERVICE_UUID = expandUuid("fea0");
const NONCE_LENGTH = 4;
/** KKM advises this delay between connecting and the first settings write. */
const FIRST_WRITE_DELAY_MS = 1000;
/** KKM's libraries strip JSON escapes, so the firmware is not known to parse them. */
const FORBIDDEN_CHARACTERS = '"\\';

async function readDeviceAddress({
  bleId,
  gatt,
}: DriverContext): Promise<string> {
  if (isMacAddress(bleId)) return bleId;
  // iOS hides the address. An 8-byte system id has two filler bytes in the middle.
  const systemId = await readInformationBytes(gatt, "systemId");
  if (!systemId || systemId.byteLength < 6) {
    throw new AppError(
      "invalidResponse",
      `systemId has byteLength=${systemId?.byteLength}, expected 6 or 8`,
    );
  }
  const reversedAddress = Uint8Array.of(
    ...sliceBytes(systemId, 0, 3),
    ...sliceBytes(systemId, -3),
  );
  return readMacAddress(createView(reversedAddress), 0, true);
}

export const kbeaconDriver: Driver = {
  id: "kbeacon",
  serviceUuid: SERVICE_UUID,
  // KKM's demo app allows the same.
  linkProfile: { connectTimeoutMs: 20_000 },
  capabilities: {
    password: {
      minBytes: 8,
      maxBytes: 16,
      // KKM's Android library cannot log in with any other password.
      isAsciiOnly: true,
      forbiddenCharacters: FORBIDDEN_CHARACTERS,
    },
    canChangePassword: true,
    name: {
      minBytes: 1,
      maxBytes: 18,
      forbiddenCharacters: FORBIDDEN_CHARACTERS,
    },
    alarms: {
      step: 100,
      humidityRange: [100, 9900],
      hasLowBatteryAlarm: false,
    },
  },
  async openSession(context) {
    const { gatt, getRandomBytes } = context;
    const writableAtMs = Date.now() + FIRST_WRITE_DELAY_MS;
    const macAddress = await readDeviceAddress(context);
    const channel = gatt.openChannel(
      {
        serviceUuid: SERVICE_UUID,
        characteristicUuid: expandUuid("fea1"),
        withResponse: false,
      },
      { serviceUuid: SERVICE_UUID, characteristicUuid: expandUuid("fea2") },
    );
    let sensorMtu = gatt.mtu;
    const sendMessage = createTransport(channel, () =>
      Math.min(gatt.mtu, sensorMtu),
    );

    async function writeParameters(parameters: object): Promise<void> {
      if (Date.now() < writableAtMs) await waitForDelay(FIRST_WRITE_DELAY_MS);
      const payload = encodeUtf8(JSON.stringify({ msg: "cfg", ...parameters }));
      await sendMessage({
        format: "json",
        payload,
        parseResponse: (response) => response,
      });
    }

    return {
      async verifyPassword(password) {
        const result = await runHandshake(
          channel,
          { macAddress, password },
          getRandomBytes(NONCE_LENGTH),
        );
        if (result) sensorMtu = result.mtu;
        return result !== null;
      },
      async changePassword(password) {
        await writeParameters({ pwd: password });
      },
      readIdentity: async () => ({
        hardwareKey: macAddress,
        firmware: (await readGeneralParameters(sendMessage)).ver ?? null,
      }),
      settings: createSettingsChannel(sendMessage, writeParameters),
      history: createHistorySource(sendMessage),
    };
  },
};
