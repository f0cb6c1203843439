import type { DecodedAdvert } from "@/service/families/decodeAdvert";
import type { Advert, AdvertFields } from "@/types/sensor/advert.types";
import type { BatteryLevel, Quantity } from "@/types/sensor/measurement.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { estimateBatteryPercent } from "@/utils/sensor/battery";
import { appendChannel, isMacAddress } from "@/utils/sensor/deviceId";
import { getCurrentTime } from "@/utils/time/timeSpan";

/** The weight of a new sample in the exponential moving average of the RSSI. */
const RSSI_SMOOTHING_FACTOR = 0.15;
const PLACEHOLDER_ADDRESSES = ["00:00:00:00:00:00", "FF:FF:FF:FF:FF:FF"];

function smoothRssi(
  previous: number | null,
  sample: number | null,
): number | null {
  if (previous === null || sample === null) return previous ?? sample;
  return previous + RSSI_SMOOTHING_FACTOR * (sample - previous);
}

/** A stated percentage, also from an earlier packet, takes priority over an estimate. */
function mergeBattery(
  previous: BatteryLevel | null,
  fields: AdvertFields,
): BatteryLevel | null {
  if (fields.batteryPercent !== undefined)
    return { percent: fields.batteryPercent, isEstimate: false };
  if (previous && !previous.isEstimate) return previous;
  const percent = fields.batteryMillivolts
    ? estimateBatteryPercent(fields.batteryMillivolts)
    : fields.estimatedBatteryPercent;
  return percent === undefined ? previous : { percent, isEstimate: true };
}

/** On Android the id is already the address. A different one in the payload could join two devices. */
function getAddressKey(
  bleId: string,
  { address, channel }: AdvertFields,
): string | null {
  if (
    !address ||
    isMacAddress(bleId) ||
    PLACEHOLDER_ADDRESSES.includes(address)
  )
    return null;
  return appendChannel(address, channel);
}

/** Applies a decoded advert to what is known of its sensor. Omitted fields keep their values. */
export function mergeAdvert(
  previous: NearbySensor | undefined,
  advert: Advert,
  { family, model, fields }: DecodedAdvert,
): NearbySensor {
  const {
    temperature = previous?.temperature ?? null,
    humidity = previous?.humidity ?? null,
    channel,
  } = fields;
  const getMeasurementTime = (quantity: Quantity) =>
    fields[quantity] === undefined
      ? (previous?.measuredAt[quantity] ?? 0)
      : getCurrentTime();
  const idSuffix = advert.bleId.replaceAll(":", "").slice(-4);
  const name =
    advert.localName || advert.cachedName || `${family.brand} ${idSuffix}`;
  // The name that tells the model can be missing from a later packet.
  const keepsModel = model.name === null && previous?.familyId === family.id;
  const hasReading = temperature !== null || humidity !== null;
  return {
    deviceId: appendChannel(advert.bleId, channel),
    bleId: advert.bleId,
    addressKey:
      getAddressKey(advert.bleId, fields) ?? previous?.addressKey ?? null,
    familyId: family.id,
    model: keepsModel ? previous.model : model,
    name: channel === undefined ? name : `${name} (${channel})`,
    isNameAdvertised: Boolean(advert.localName),
    rssi: smoothRssi(previous?.rssi ?? null, advert.rssi),
    lastSeenAt: getCurrentTime(),
    measuredAt: {
      temperature: getMeasurementTime("temperature"),
      humidity: getMeasurementTime("humidity"),
    },
    temperature,
    humidity,
    battery: mergeBattery(previous?.battery ?? null, fields),
    hasAlarmFlag: fields.hasAlarmFlag ?? previous?.hasAlarmFlag ?? false,
    hasLowBatteryFlag:
      fields.hasLowBatteryFlag ?? previous?.hasLowBatteryFlag ?? false,
    isEncrypted:
      !hasReading && (fields.isEncrypted || previous?.isEncrypted || false),
    // A logger advertises as non-connectable while another phone is connected to it.
    isConnectable: advert.isConnectable || (previous?.isConnectable ?? false),
    connectableAt: advert.isConnectable
      ? getCurrentTime()
      : (previous?.connectableAt ?? 0),
    logIntervalSeconds: fields.logIntervalSeconds,
    uptimeSeconds: fields.uptimeSeconds,
  };
}
