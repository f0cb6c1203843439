import {
  decodeAdvert,
  type DecodedAdvert,
} from "@/service/families/decodeAdvert";
import type { Advert } from "@/types/sensor/advert.types";

/** Phones and wearables rotate their addresses, so the cache must be bounded. */
const MAX_CACHED_DEVICE_COUNT = 5000;

/** Combines a device's adverts and scan responses, which can arrive as separate results. */
export class AdvertAssembler {
  private readonly advertsByBleId = new Map<string, Advert>();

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
    const cached = this.advertsByBleId.get(received.bleId) ?? received;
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
    const combined: Advert = {
      ...advert,
      manufacturerSections: hasManufacturerData
        ? received.manufacturerSections
        : cached.manufacturerSections,
      serviceData: hasServiceData ? received.serviceData : cached.serviceData,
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
