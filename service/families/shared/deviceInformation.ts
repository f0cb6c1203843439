import type { GattClient } from "@/types/bluetooth/gatt.types";
import { hasErrorCode } from "@/utils/async/appError";
import { decodeUtf8, expandUuid } from "@/utils/binary/bytes";

const SHORT_UUIDS = {
  systemId: "2a23",
  serialNumber: "2a25",
  firmware: "2a26",
};

type InformationField = keyof typeof SHORT_UUIDS;

/** Reads from the standard Device Information service. Resolves to null when the field is absent. */
export async function readInformationBytes(
  gatt: GattClient,
  field: InformationField,
): Promise<DataView | null> {
  try {
    return await gatt.readValue({
      serviceUuid: expandUuid("180a"),
      characteristicUuid: expandUuid(SHORT_UUIDS[field]),
    });
  } catch (error) {
    if (hasErrorCode(error, "characteristicMissing")) return null;
    throw error;
  }
}

export async function readInformationText(
  gatt: GattClient,
  field: InformationField,
): Promise<string | null> {
  const value = await readInformationBytes(gatt, field);
  return (value && decodeUtf8(value).replaceAll("\0", "").trim()) || null;
}
