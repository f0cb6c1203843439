import {
  buildLogbookState,
  getPlaceState,
} from "@/service/logbook/logbookState";

export const HOME = "sensor:1:0";
export const STANDBY = "sensor:1:1";
export const OTHER_HOME = "sensor:2:0";

/** Entries get their index as id, and are entered at 1000, 1001 and so on. */
export function buildLogbook(drafts) {
  return buildLogbookState(
    drafts.map((draft, index) => ({
      placeId: HOME,
      id: String(index),
      sequence: index,
      enteredAt: 1000 + index,
      ...draft,
    })),
  );
}

export const buildPlace = (drafts, placeId = HOME) =>
  getPlaceState(buildLogbook(drafts), placeId);

export const draftLimit = (value, from, fields) => ({
  type: "limit",
  kind: "temperatureHigh",
  start: "undated",
  delaySeconds: 0,
  value,
  from,
  ...fields,
});
export const draftName = (name, fields) => ({
  type: "name",
  name,
  isInherited: false,
  ...fields,
});
export const draftSite = (site, fields) => ({
  type: "site",
  site,
  isDefault: true,
  isInherited: false,
  ...fields,
});
export const draftMove = (
  sensorId,
  placeId,
  from,
  replacedSensorDestination = "home",
) => ({ type: "move", sensorId, placeId, from, replacedSensorDestination });
export const draftRemoval = (placeId, from, destination) => ({
  type: "removal",
  sensorId: 1,
  placeId,
  from,
  destination,
});
export const draftNotInUse = (from, to = null) => ({
  type: "notInUse",
  from,
  to,
});
export const draftBackInUse = (from) => ({ type: "backInUse", from });
export const draftWithdrawal = (index, fields) => ({
  type: "withdrawal",
  entryId: String(index),
  ...fields,
});
export const draftCalibration = (calibratedAt) => ({
  type: "calibration",
  sensorId: 1,
  calibratedAt,
});

export const IMPORT = { type: "import", sensorId: 9, from: 10, to: 20 };
export const INHERITED = { isInherited: true };
export const ADOPTED = { start: "adopted" };
export const LOW = { kind: "temperatureLow" };
