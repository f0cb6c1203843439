import { toByteArray } from "base64-js";
import type { BleScanResult } from "@/types/platform/services.types";
import type { Advert } from "@/types/sensor/advert.types";
import { createView, sliceView } from "@/utils/binary/bytes";
import { isMacAddress } from "@/utils/sensor/deviceId";

const MANUFACTURER_DATA_TYPE = 0xff;

export function decodeBase64(base64: string): DataView {
  return createView(toByteArray(base64));
}

/** Walks the length-type-value structures of an Android scan record. */
function extractManufacturerSections(record: DataView): DataView[] {
  const sections: DataView[] = [];
  for (let offset = 0; offset < record.byteLength;) {
    const length = record.getUint8(offset);
    const end = offset + 1 + length;
    if (length === 0 || end > record.byteLength) break;
    if (record.getUint8(offset + 1) === MANUFACTURER_DATA_TYPE)
      sections.push(sliceView(record, offset + 2, end));
    offset = end;
  }
  return sections;
}

function getManufacturerSections({
  id,
  rawScanRecord,
  manufacturerData,
}: BleScanResult): DataView[] {
  // Android keeps only the last section in `manufacturerData`. On iOS, whose ids are
  // UUIDs, `rawScanRecord` is JSON instead of radio bytes.
  const sections =
    rawScanRecord && isMacAddress(id)
      ? extractManufacturerSections(decodeBase64(rawScanRecord))
      : [];
  return sections.length === 0 && manufacturerData
    ? [decodeBase64(manufacturerData)]
    : sections;
}

export function parseScanResult(result: BleScanResult): Advert {
  const serviceData = Object.entries(result.serviceData ?? {}).map(
    ([uuid, value]) => [uuid.toLowerCase(), decodeBase64(value)],
  );
  return {
    bleId: result.id,
    localName: result.localName,
    cachedName: result.name,
    // iOS reports 127 for "unavailable".
    rssi: result.rssi !== null && result.rssi < 0 ? result.rssi : null,
    isConnectable: result.isConnectable ?? true,
    manufacturerSections: getManufacturerSections(result),
    serviceData: Object.fromEntries(serviceData),
    serviceUuids: (result.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
  };
}
