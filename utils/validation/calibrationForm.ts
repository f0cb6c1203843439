import { endOfDay } from "date-fns/endOfDay";
import { getUnixTime } from "date-fns/getUnixTime";
import { startOfDay } from "date-fns/startOfDay";
import type { ParseKeys } from "i18next";
import * as v from "valibot";
import { OPTIONAL_TEXT_SCHEMA } from "./formSchemas";

function createDaySchema(selectTime: (day: Date) => Date) {
  return v.nullable(
    v.pipe(
      v.date(),
      v.transform((day) => getUnixTime(selectTime(day))),
    ),
  );
}

/** A calibration applies from the start of its day, and lasts through its due date. */
export const CALIBRATION_SCHEMA = v.pipe(
  v.object({
    serialNumber: OPTIONAL_TEXT_SCHEMA,
    certificateNumber: OPTIONAL_TEXT_SCHEMA,
    calibratedAt: createDaySchema(startOfDay),
    dueAt: createDaySchema(endOfDay),
  }),
  v.forward(
    v.check(
      (calibration) => Object.values(calibration).some(Boolean),
      "calibration.empty" satisfies ParseKeys,
    ),
    ["serialNumber"],
  ),
  v.forward(
    v.check(
      ({ calibratedAt, dueAt }) => (dueAt ?? Infinity) > (calibratedAt ?? 0),
      "calibration.dueTooEarly" satisfies ParseKeys,
    ),
    ["dueAt"],
  ),
);
