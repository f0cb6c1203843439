import { max } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import { listCalibrations } from "@/service/logbook/calibrations";
import { filterEntries } from "@/service/logbook/entryOrder";
import { getLastChangeTime } from "@/service/logbook/lastChangeTime";
import { getLatestLimits } from "@/service/logbook/limitTimeline";
import { getPlaceState } from "@/service/logbook/logbookState";
import {
  findSiteEntry,
  findStatedName,
  isStandbyPlace,
} from "@/service/logbook/placeLabels";
import { hasUnreadLimits } from "@/service/sensors/capabilities";
import type { TimeSpan } from "@/types/history/record.types";
import type { Place, PlaceFigures, PlaceId } from "@/types/place/place.types";
import type { LogbookState, PlaceState } from "@/types/place/placeState.types";
import type { Limits } from "@/types/sensor/measurement.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { parseOwnPlaceId } from "@/utils/place/placeId";
import { areLimitsEqual, pickLimits } from "@/utils/sensor/limits";
import { clipSpans } from "@/utils/time/spanSet";

type Sensors = ReadonlyMap<number, StoredSensor>;

function isOpenEnded({ to }: TimeSpan): boolean {
  return to === ALL_TIME.to;
}

/** The number keeps a standby place apart from the home that bears the same sensor's name. */
function findOwnerName(placeId: PlaceId, sensors: Sensors): string | undefined {
  const owner = parseOwnPlaceId(placeId);
  const name = owner ? sensors.get(owner.sensorId)?.name : undefined;
  return name !== undefined && owner?.index
    ? `${name} (${owner.index + 1})`
    : name;
}

function findConflictingLimits(
  state: PlaceState,
  limits: Limits,
  sensor: StoredSensor | undefined,
): Limits | null {
  const alarms = sensor?.settings?.alarms;
  if (
    !alarms ||
    areLimitsEqual(alarms, limits) ||
    filterEntries(state.entries, "limit").length === 0
  )
    return null;
  const choice = filterEntries(state.activeEntries, "limitsKept").at(-1);
  const isChosen =
    choice?.sensorId === sensor.id &&
    areLimitsEqual(choice.sensorLimits, alarms) &&
    areLimitsEqual(choice.placeLimits, limits);
  return isChosen ? null : pickLimits(alarms);
}

function findDownloadedUntil({ placements }: PlaceState, sensors: Sensors) {
  return max(placements, ({ sensorId, from, to }) => {
    const downloadedAt = sensors.get(sensorId)?.lastDownloadAt;
    return downloadedAt && downloadedAt >= from
      ? Math.min(downloadedAt, to)
      : undefined;
  });
}

function hasSensorHistory(
  { activeEntries, placements }: PlaceState,
  sensors: Sensors,
): boolean {
  const deletedSpans = placements.flatMap((placement) =>
    clipSpans(sensors.get(placement.sensorId)?.deletedSpans ?? [], placement),
  );
  return (
    deletedSpans.length > 0 || filterEntries(activeEntries, "move").length > 0
  );
}

/** Returns undefined when there is no such place, as when its sensor has been forgotten. */
export function describePlace(
  logbook: LogbookState,
  sensors: Sensors,
  id: PlaceId,
  figures: PlaceFigures,
): Place | undefined {
  const state = getPlaceState(logbook, id);
  const ownerName = findOwnerName(id, sensors);
  const name = findStatedName(state) ?? ownerName;
  if (name === undefined || (parseOwnPlaceId(id) && ownerName === undefined))
    return undefined;

  const sensorId = state.placements.find(isOpenEnded)?.sensorId;
  const sensor = sensorId === undefined ? undefined : sensors.get(sensorId);
  const { limits, delays } = getLatestLimits(state.limitPeriods);
  return {
    ...figures,
    id,
    name,
    site: findSiteEntry(state)?.site ?? "",
    isStandby: isStandbyPlace(state),
    sensorId: sensor?.id ?? null,
    hasImports: filterEntries(state.entries, "import").length > 0,
    hasSensorHistory: hasSensorHistory(state, sensors),
    isDeletable:
      !parseOwnPlaceId(id) &&
      filterEntries(state.entries, "move", "removal", "import").length === 0,
    limits,
    delays,
    hasUnreadLimits: hasUnreadLimits(undefined, sensor),
    conflictingSensorLimits: findConflictingLimits(state, limits, sensor),
    notInUseSince: state.notInUseSpans.find(isOpenEnded)?.from ?? null,
    lastChangeAt: getLastChangeTime(state),
    calibration:
      (sensor && listCalibrations(logbook, sensor.id, ALL_TIME).at(-1)) ?? null,
    lastDownloadAt:
      max(
        [findDownloadedUntil(state, sensors), figures.lastCollectedAt],
        (time) => time,
      ) ?? null,
  };
}
