import { createSelector } from "@reduxjs/toolkit";
import { sum } from "d3-array";
import { LIMIT_KINDS } from "@/constants/limits";
import {
  describeRound,
  findAlerts,
  listRoundMembers,
  listSiteMembers,
  resolveRoundSite,
} from "@/service/facade/round.facade";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type { RootState } from "./appStore";
import { selectPlaces } from "./placeSelectors";
import { selectNearbySensors, selectStoredSensors } from "./selectors";
import { shareStructure } from "./shareStructure";

/** The sensor cards already show a low battery. */
const ATTENTION_ALERTS = [
  ...LIMIT_KINDS,
  "alarm",
  "notHeard",
  "noReading",
  "unnoted",
  "downloadDue",
  "calibrationDue",
] as const;

const selectRoundState = (state: RootState) => state.round;
const selectSiteArgument = (_state: RootState, site: string | undefined) =>
  site;
const selectTimeArgument = (
  _state: RootState,
  _site: string | undefined,
  now: UnixSeconds,
) => now;

const selectAllMembers = createSelector(
  selectPlaces,
  selectStoredSensors,
  shareStructure(listRoundMembers),
);

export const selectRoundSites = createSelector(selectAllMembers, (members) => [
  ...new Set(members.map(({ place }) => place.site)),
]);

export const selectRoundSite = createSelector(
  selectRoundState,
  selectAllMembers,
  selectSiteArgument,
  resolveRoundSite,
);

export const selectRoundMembers = createSelector(
  selectAllMembers,
  selectRoundSite,
  listSiteMembers,
);

const selectRadioSnapshot = createSelector(
  selectNearbySensors,
  (state: RootState) => state.removedSensors,
  (state: RootState) => state.lastFullScanAt,
  ({ connection }: RootState) =>
    connection.status === "connected" ? connection.deviceId : null,
  (state: RootState) => selectRoundSite(state, undefined),
  (listed, removed, lastFullScanAt, connectedDeviceId, defaultSite) => ({
    // Refresh removes sensors from the list before any scan has missed them.
    nearbySensors: [...Object.values(removed), ...listed],
    lastFullScanAt,
    connectedDeviceId,
    defaultSite,
  }),
);

const selectAlertsByPlace = createSelector(
  selectAllMembers,
  selectRadioSnapshot,
  selectTimeArgument,
  shareStructure(findAlerts),
);

export const selectRound = createSelector(
  selectRoundState,
  selectRoundSite,
  selectRoundMembers,
  selectAlertsByPlace,
  selectTimeArgument,
  (state, site, members, alertsByPlace, now) =>
    describeRound(state, { site, members, alertsByPlace, now }),
);

/** Counts what needs attention at any site, the most urgent first. Excursions count one by one. */
export const selectAttention = createSelector(
  selectAllMembers,
  selectAlertsByPlace,
  (members, alertsByPlace) =>
    ATTENTION_ALERTS.flatMap((alert) => {
      const places = members
        .map(({ place }) => place)
        .filter(({ id }) => alertsByPlace[id].includes(alert));
      if (places.length === 0) return [];
      const count =
        alert === "unnoted"
          ? sum(places, (place) => place.unnotedExcursionCount)
          : places.length;
      return { alert, count, site: places[0].site };
    }),
);
