import { STALE_SENSOR_SECONDS } from "@/constants/bluetooth";
import { DAY_SECONDS } from "@/constants/time";
import type { PlaceId } from "@/types/place/place.types";
import type { PlaceAlert, RoundMember } from "@/types/round/round.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { isCalibrationDue } from "@/utils/place/calibration";
import { findLiveAlarm } from "@/utils/sensor/sensorStatus";

/** The warning covers this part of a log's retention, up to `MAX_WARNING_SECONDS`. */
const WARNING_FRACTION = 1 / 4;
const MAX_WARNING_SECONDS = 7 * DAY_SECONDS;

interface RadioSnapshot {
  /** Of two with one device id, the later applies. */
  nearbySensors: NearbySensor[];
  lastFullScanAt: UnixSeconds | null;
  /** A connected sensor may not advertise. */
  connectedDeviceId: string | null;
  /** Where the user is taken to be while no member is heard. */
  defaultSite: string;
}

interface Reception {
  nearby: NearbySensor | undefined;
  /** True when a full scan at the member's site has passed without an advert from it. */
  isMissing: boolean;
}

function isDownloadDue(
  { lastDownloadAt, downloadDueAt }: RoundMember,
  now: UnixSeconds,
): boolean {
  if (downloadDueAt === null) return false;
  const retentionSeconds = downloadDueAt - (lastDownloadAt ?? 0);
  const warningSeconds = Math.min(
    retentionSeconds * WARNING_FRACTION,
    MAX_WARNING_SECONDS,
  );
  return now >= downloadDueAt - Math.max(0, warningSeconds);
}

/** A temperature that has not been advertised yet, or is encrypted, is no fault. */
function hasProbeFault({ temperature, measuredAt, isEncrypted }: NearbySensor) {
  return temperature === null && measuredAt.temperature > 0 && !isEncrypted;
}

/** Lists what needs attention at a place, the most urgent first. */
function listPlaceAlerts(
  member: RoundMember,
  { nearby, isMissing }: Reception,
  now: UnixSeconds,
): PlaceAlert[] {
  const { place } = member;
  const alerts: PlaceAlert[] = [];
  const isInUse = place.notInUseSince === null;
  const alarm = nearby && findLiveAlarm(nearby, place.limits);
  if (isInUse && isMissing) alerts.push("notHeard");
  else if (isInUse && alarm) alerts.push(alarm);
  else if (isInUse && nearby && hasProbeFault(nearby)) alerts.push("noReading");
  if (place.unnotedExcursionCount) alerts.push("unnoted");
  if (!isInUse) return alerts;

  if (isDownloadDue(member, now)) alerts.push("downloadDue");
  if (isCalibrationDue(place.calibration, now)) alerts.push("calibrationDue");
  if (member.hasLowBattery) alerts.push("lowBattery");
  return alerts;
}

/** Another site's sensors are out of reach, so only those of a site where the user is count as not heard. */
export function findAlerts(
  members: RoundMember[],
  {
    nearbySensors,
    lastFullScanAt,
    connectedDeviceId,
    defaultSite,
  }: RadioSnapshot,
  now: UnixSeconds,
): Record<PlaceId, PlaceAlert[]> {
  const nearbyById = new Map<string | null, NearbySensor>(
    nearbySensors.map((sensor) => [sensor.deviceId, sensor]),
  );
  const minSeenAt = (lastFullScanAt ?? now) - STALE_SENSOR_SECONDS;
  const isHeard = ({ deviceId }: RoundMember) =>
    deviceId === connectedDeviceId ||
    (nearbyById.get(deviceId)?.lastSeenAt ?? 0) >= minSeenAt;
  const heardSites = new Set(
    members
      .filter((member) => member.deviceId !== null && isHeard(member))
      .map(({ place }) => place.site),
  );
  if (heardSites.size === 0) heardSites.add(defaultSite);

  return Object.fromEntries(
    members.map((member) => {
      const { place, deviceId } = member;
      const isMissing =
        lastFullScanAt !== null &&
        deviceId !== null &&
        heardSites.has(place.site) &&
        !isHeard(member);
      const nearby = nearbyById.get(deviceId);
      return [place.id, listPlaceAlerts(member, { nearby, isMissing }, now)];
    }),
  );
}
