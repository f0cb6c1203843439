import { greatest, index } from "d3-array";
import { getLogRetentionSeconds } from "@/service/families/logRetention";
import type { Place } from "@/types/place/place.types";
import type { RoundMember, RoundState } from "@/types/round/round.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { labelPlaces } from "@/utils/place/distinctNames";
import { isUnmonitored } from "@/utils/place/isUnmonitored";
import { listSites } from "@/utils/place/sites";
import { isBatteryLow } from "@/utils/sensor/battery";
import { sortByName } from "@/utils/sensor/sensorLookup";
import { isRoundMember } from "@/utils/sensor/storedRecords";

function getDownloadDueTime(sensor: StoredSensor) {
  const retentionSeconds = getLogRetentionSeconds(sensor);
  return sensor.lastDownloadAt === null || retentionSeconds === null
    ? null
    : sensor.lastDownloadAt + retentionSeconds;
}

/** Lists the places of every site's round, in order of site. A standby place is in none. */
export function listRoundMembers(
  places: Place[],
  sensors: StoredSensor[],
): RoundMember[] {
  const sensorsById = index(
    sensors.filter(isRoundMember),
    (sensor): number | null => sensor.id,
  );
  return listSites(places).flatMap((site) => {
    const memberPlaces = site.places.filter(
      (place) => sensorsById.has(place.sensorId) || isUnmonitored(place),
    );
    const labels = labelPlaces(memberPlaces, sensors);
    return memberPlaces.map((place) => {
      const sensor = sensorsById.get(place.sensorId);
      return {
        place,
        label: labels.get(place.id) ?? place.name,
        deviceId: sensor?.deviceId ?? null,
        hasLowBattery: sensor !== undefined && isBatteryLow(sensor),
        lastDownloadAt: sensor?.lastDownloadAt ?? null,
        downloadDueAt: sensor ? getDownloadDueTime(sensor) : null,
      };
    });
  });
}

/** Returns a site's members in order of name. */
export function listSiteMembers(
  members: RoundMember[],
  site: string,
): RoundMember[] {
  return sortByName(
    members
      .filter(({ place }) => place.site === site)
      .map((member) => ({ member, name: member.label })),
  ).map(({ member }) => member);
}

/** Prefers the site whose round is running, then `requestedSite`, then that of the sensor that was last visited. */
export function resolveRoundSite(
  { run, visits }: RoundState,
  members: RoundMember[],
  requestedSite?: string,
): string {
  const preferredSite = run && !run.isInterrupted ? run.site : requestedSite;
  const member =
    members.find(({ place }) => place.site === preferredSite) ??
    greatest(members, ({ place }) =>
      place.sensorId === null ? -Infinity : (visits[place.id]?.startedAt ?? 0),
    );
  return member?.place.site ?? "";
}
