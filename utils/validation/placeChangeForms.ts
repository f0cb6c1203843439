import { getUnixTime } from "date-fns/getUnixTime";
import { isFuture } from "date-fns/isFuture";
import { startOfMinute } from "date-fns/startOfMinute";
import type { ParseKeys } from "i18next";
import * as v from "valibot";
import { OPTIONAL_NAME_SCHEMA } from "./formSchemas";
import { VISIBLE_CHARACTER_PATTERN } from "./textValidation";

/** Destinations of a move that are not stored places. A place id has no space. */
export const NEW_PLACE = "new place";
export const NO_PLACE = "no place";

/** A place shows its latest entries as its present state, so none may lie ahead. */
const PAST_TIME_SCHEMA = v.pipe(
  v.date(),
  v.check(
    (date) => !isFuture(date),
    "placeChange.futureTime" satisfies ParseKeys,
  ),
  v.transform((date) => getUnixTime(startOfMinute(date))),
);

const REPLACED_SENSOR_DESTINATION_SCHEMA = v.picklist([
  "home",
  "standby",
  "swap",
]);

export const REPLACE_SENSOR_SCHEMA = v.object({
  from: PAST_TIME_SCHEMA,
  deviceId: v.pipe(
    v.string(),
    v.nonEmpty("placeChange.chooseSensor" satisfies ParseKeys),
  ),
  replacedSensorDestination: REPLACED_SENSOR_DESTINATION_SCHEMA,
});

export const MOVE_SENSOR_SCHEMA = v.pipe(
  v.object({
    from: PAST_TIME_SCHEMA,
    destination: v.pipe(
      v.string(),
      v.nonEmpty("placeChange.chooseDestination" satisfies ParseKeys),
    ),
    name: OPTIONAL_NAME_SCHEMA,
    site: v.string(),
    replacedSensorDestination: REPLACED_SENSOR_DESTINATION_SCHEMA,
  }),
  v.forward(
    v.check(
      ({ destination, name }) =>
        destination !== NEW_PLACE || VISIBLE_CHARACTER_PATTERN.test(name),
      "textError.required" satisfies ParseKeys,
    ),
    ["name"],
  ),
);

/** `endAt` is the first moment back in use. */
export const PLACE_USE_SCHEMA = v.pipe(
  v.object({ from: PAST_TIME_SCHEMA, endAt: v.nullable(PAST_TIME_SCHEMA) }),
  v.forward(
    v.check(
      ({ from, endAt }) => endAt === null || endAt > from,
      "placeChange.endNotAfterStart" satisfies ParseKeys,
    ),
    ["endAt"],
  ),
);
