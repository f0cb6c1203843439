import * as v from "valibot";
import { PHONE_NAME_RULE } from "@/constants/limits";
import { normalizeName, validateName } from "./textValidation";

export interface AddSensorsValues {
  /** Keyed by `getNameKey`. An empty name keeps the sensor's own. */
  names: Record<string, string | undefined>;
  password: string;
  shouldRemember: boolean;
}

const OPTIONAL_NAME_SCHEMA = v.optional(
  v.pipe(
    v.string(),
    v.transform(normalizeName),
    v.rawCheck(({ dataset, addIssue }) => {
      const error =
        dataset.typed &&
        dataset.value &&
        validateName(dataset.value, PHONE_NAME_RULE);
      if (error) addIssue({ message: `textError.${error}` });
    }),
  ),
);

/** A field path gives punctuation and bare numbers a meaning of their own. */
export function getNameKey(deviceId: string): string {
  return `sensor_${deviceId.replace(/\W/g, "_")}`;
}

/** Only the names of the ticked sensors are checked. */
export function createAddSensorsSchema(
  deviceIds: string[],
): v.GenericSchema<AddSensorsValues> {
  return v.object({
    names: v.object(
      Object.fromEntries(
        deviceIds.map((deviceId) => [
          getNameKey(deviceId),
          OPTIONAL_NAME_SCHEMA,
        ]),
      ),
    ),
    password: v.string(),
    shouldRemember: v.boolean(),
  });
}
