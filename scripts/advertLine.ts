import { hexToBytes } from "@noble/hashes/utils.js";
import * as v from "valibot";
import { decodeAdvert } from "@/service/families/decodeAdvert";
import type { Advert } from "@/types/sensor/advert.types";
import { createView, expandUuid } from "@/utils/binary/bytes";

/** Accepts the separators and the prefix with which scanner apps print bytes. */
const bytesSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/0x|[\s:-]/gi, "")),
  v.regex(/^([0-9a-f]{2})*$/i, "Expected an even number of hex digits"),
  v.transform((hex) => createView(hexToBytes(hex))),
);

const uuidSchema = v.pipe(
  v.string(),
  v.toLowerCase(),
  v.transform((uuid) => (uuid.length === 4 ? expandUuid(uuid) : uuid)),
);

const lineSchema = v.object({
  localName: v.nullish(v.string(), null),
  manufacturerData: v.nullish(bytesSchema),
  serviceData: v.nullish(v.record(uuidSchema, bytesSchema), {}),
  serviceUUIDs: v.nullish(v.array(uuidSchema), []),
});

export function parseAdvertLine(line: unknown): Advert {
  const { localName, manufacturerData, serviceData, serviceUUIDs } = v.parse(
    lineSchema,
    line,
  );
  return {
    bleId: "",
    cachedName: null,
    rssi: null,
    isConnectable: true,
    localName,
    manufacturerSections: manufacturerData ? [manufacturerData] : [],
    serviceData,
    serviceUuids: serviceUUIDs,
  };
}

function convertHundredths(value: number | null | undefined): number | null {
  return typeof value === "number" ? value / 100 : null;
}

/** Runs the app's decoders on an advert whose payloads are hex. Returns null when it holds no reading. */
export function decodeAdvertLine(line: unknown) {
  const decoded = decodeAdvert(parseAdvertLine(line));
  if (!decoded?.isReading) return null;
  const { temperature, humidity, batteryPercent = null } = decoded.fields;
  return {
    family: decoded.family.id,
    temperatureC: convertHundredths(temperature),
    humidity: convertHundredths(humidity),
    batteryPct: batteryPercent,
  };
}
