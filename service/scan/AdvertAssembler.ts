import {
  decodeAdvert,
  type DecodedAdvert,
} from "@/service/families/decodeAdvert";
import type { Advert } from "@/types/sensor/advert.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getCurrentTime } from "@/utils/time/timeSpan";

/** Phones and wearables rotate their addresses, so the cache must be bounded. */
const MAX_CACHED_DEVICE_COUNT = 5000;

/** A cached payload counts as received with the packet that it completes, so an old one would pass for a present reading. */
const MAX_PAYLOAD_AGE_SECONDS = 15;

interface CachedAdvert extends Advert {
  manufacturerDataAt: UnixSeconds;
  serviceDataAt: UnixSeconds;
}

/** Combines a device's adverts and scan responses, which can arrive as separate results. */
export class AdvertAssembler {
  private readonly advertsByBleId = new Map<string, CachedAdvert>();

  /** Overrides the cached name, after a rename. */
  setLocalName(bleId: string, localName: string): void {
    const advert = this.advertsByBleId.get(bleId);
    if (advert) advert.localName = localName;
  }

  assembleAdvert(received: Advert): {
    advert: Advert;
    decoded: DecodedAdvert | null;
  } {
    if (this.advertsByBleId.size > MAX_CACHED_DEVICE_COUNT)
      this.advertsByBleId.clear();
    const now = getCurrentTime();
    const cached = this.advertsByBleId.get(received.bleId) ?? {
      ...received,
      manufacturerDataAt: now,
      serviceDataAt: now,
    };
    if (Math.abs(now - cached.manufacturerDataAt) > MAX_PAYLOAD_AGE_SECONDS)
      cached.manufacturerSections = [];
    if (Math.abs(now - cached.serviceDataAt) > MAX_PAYLOAD_AGE_SECONDS)
      cached.serviceData = {};

    const hasManufacturerData = received.manufacturerSections.length > 0;
    const hasServiceData = Object.keys(received.serviceData).length > 0;
    const advert: Advert = {
      ...received,
      localName: received.localName || cached.localName,
      cachedName: received.cachedName || cached.cachedName,
      serviceUuids: cached.serviceUuids.concat(
        received.serviceUuids.filter(
          (uuid) => !cached.serviceUuids.includes(uuid),
        ),
      ),
    };
    const combined: CachedAdvert = {
      ...advert,
      manufacturerSections: hasManufacturerData
        ? received.manufacturerSections
        : cached.manufacturerSections,
      serviceData: hasServiceData ? received.serviceData : cached.serviceData,
      manufacturerDataAt: hasManufacturerData ? now : cached.manufacturerDataAt,
      serviceDataAt: hasServiceData ? now : cached.serviceDataAt,
    };
    this.advertsByBleId.set(received.bleId, combined);

    // Cached payloads are a fallback only, so that they never hide a newer reading.
    const decoded = decodeAdvert(advert);
    const addsCachedPayload =
      combined.manufacturerSections.length >
        advert.manufacturerSections.length ||
      (!hasServiceData && Object.keys(combined.serviceData).length > 0);
    return {
      advert,
      decoded: !decoded && addsCachedPayload ? decodeAdvert(combined) : decoded,
    };
  }
}
