import { createSelector } from "@reduxjs/toolkit";
import {
  formatModel,
  getCapabilities,
  getLimitStorage,
  hasUnreadLimits,
} from "@/service/facade/sensor.facade";
import type { Place } from "@/types/place/place.types";
import type { AlarmRule } from "@/types/sensor/config.types";
import { labelSensors } from "@/utils/place/distinctNames";
import { getDisplayName, sortByName } from "@/utils/sensor/sensorLookup";
import { isRoundMember } from "@/utils/sensor/storedRecords";
import type { RootState } from "./appStore";
import { selectPlacesBySensor } from "./placeSelectors";
import { selectNearbySensors, selectSensorLookup } from "./selectors";
import { shareStructure } from "./shareStructure";

/** A sensor nearby that can be added to a round. It holds nothing that changes with each advert. */
export interface Candidate {
  deviceId: string;
  name: string;
  modelLabel: string;
  place: Place | undefined;
  limitRule: AlarmRule;
  hasUnreadLimits: boolean;
  /** True when the sensor has a password and the phone does not know it. */
  needsPassword: boolean;
}

/** Keyed by id, so that a new order of the scan list gives the same result. */
const indexCandidates = shareStructure((candidates: Candidate[]) =>
  Object.fromEntries(
    candidates.map((candidate) => [candidate.deviceId, candidate]),
  ),
);

const selectCandidatesById = createSelector(
  selectNearbySensors,
  selectSensorLookup,
  selectPlacesBySensor,
  (state: RootState) => state.passwordStatuses,
  (state: RootState) => state.preferences.rememberedPasswordIds,
  (
    nearbySensors,
    findStoredSensor,
    placesBySensor,
    passwordStatuses,
    rememberedIds,
  ) =>
    indexCandidates(
      nearbySensors.flatMap((nearby) => {
        const { deviceId } = nearby;
        const stored = findStoredSensor(nearby);
        const place = stored && placesBySensor.get(stored.id);
        if (stored && (isRoundMember(stored) || place?.isStandby)) return [];
        const isPasswordKnown =
          deviceId in passwordStatuses || rememberedIds.includes(deviceId);
        return {
          deviceId,
          place,
          name: getDisplayName(nearby, stored),
          modelLabel: formatModel(nearby.familyId, nearby.model.name),
          limitRule: getLimitStorage(nearby, stored).rule,
          hasUnreadLimits: hasUnreadLimits(nearby, stored),
          needsPassword:
            Boolean(getCapabilities(nearby, stored)?.password) &&
            !isPasswordKnown,
        };
      }),
    ),
);

/** In order of name, so that rows do not move while the user picks. No two have the same `label`. */
export const selectCandidates = createSelector(
  selectCandidatesById,
  (candidatesById) =>
    [...labelSensors(sortByName(Object.values(candidatesById)))].map(
      ([candidate, label]) => ({
        candidate,
        label,
      }),
    ),
);
