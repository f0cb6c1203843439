import { getUnixTime } from "date-fns/getUnixTime";
import { startOfDay } from "date-fns/startOfDay";
import { LIMIT_DEFINITIONS, LIMIT_KINDS } from "@/constants/limits";
import { MAX_DELAY_SECONDS } from "@/constants/places";
import { MINUTE_SECONDS } from "@/constants/time";
import type { Delays } from "@/types/place/place.types";
import type { AlarmRule } from "@/types/sensor/config.types";
import type {
  LimitKind,
  Limits,
  Quantity,
  TemperatureUnit,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import type { Formatter } from "@/utils/format/formatter";
import { parseDecimal } from "@/utils/number/decimal";
import { mapLimitKinds } from "@/utils/sensor/limits";
import {
  createLimitField,
  validateLimitFields,
  type LimitField,
} from "./limitForm";

/** What a limit form starts from, and what it submits. */
export interface LimitSettings {
  limits: Limits;
  delays: Delays;
  lowBatteryEnabled?: boolean;
  /** Set when the change is backdated. */
  from?: UnixSeconds;
  confirmedKinds?: LimitKind[];
}

export interface LimitFormValues {
  limits: Record<LimitKind, LimitField>;
  hasDelay: Record<Quantity, boolean>;
  delayMinutes: Record<LimitKind, string>;
  lowBatteryEnabled: boolean;
  backdateDay: Date | null;
  /** The limits that a preset has filled in. */
  confirmedKinds?: LimitKind[];
}

export function formatDelayMinutes(delaySeconds: number): string {
  return delaySeconds > 0 ? String(delaySeconds / MINUTE_SECONDS) : "";
}

/** Returns seconds, or null for invalid text. An empty field means no delay. */
function parseDelayMinutes(text: string): number | null {
  const typed = parseDecimal(text);
  if ("error" in typed) return typed.error === "empty" ? 0 : null;
  const minutes = typed.value / 100;
  const seconds = minutes * MINUTE_SECONDS;
  return Number.isInteger(minutes) &&
    seconds >= 0 &&
    seconds <= MAX_DELAY_SECONDS
    ? seconds
    : null;
}

export function createLimitFormValues(
  { limits, delays, lowBatteryEnabled = false }: LimitSettings,
  formatter: Formatter,
): LimitFormValues {
  const hasDelay = (quantity: Quantity) =>
    delays[`${quantity}Low`] + delays[`${quantity}High`] > 0;
  return {
    limits: mapLimitKinds((kind) =>
      createLimitField(kind, limits[kind], formatter),
    ),
    hasDelay: {
      temperature: hasDelay("temperature"),
      humidity: hasDelay("humidity"),
    },
    delayMinutes: mapLimitKinds((kind) => formatDelayMinutes(delays[kind])),
    lowBatteryEnabled,
    backdateDay: null,
  };
}

/** `settings` is complete only when `isValid`. A field that is switched off is ignored. */
export function parseLimitFormValues(
  values: LimitFormValues,
  rule: AlarmRule,
  unit: TemperatureUnit,
) {
  const { hasDelay, delayMinutes, lowBatteryEnabled, backdateDay } = values;
  const { limits, errors } = validateLimitFields(values.limits, rule, unit);
  const delays = mapLimitKinds((kind) =>
    values.limits[kind].isEnabled && hasDelay[LIMIT_DEFINITIONS[kind].quantity]
      ? parseDelayMinutes(delayMinutes[kind])
      : 0,
  );
  const invalidDelayKinds = LIMIT_KINDS.filter((kind) => delays[kind] === null);
  const settings: LimitSettings = {
    limits,
    delays: mapLimitKinds((kind) => delays[kind] ?? 0),
    lowBatteryEnabled,
    from: backdateDay ? getUnixTime(startOfDay(backdateDay)) : undefined,
    confirmedKinds: values.confirmedKinds,
  };
  return {
    settings,
    limitErrors: errors,
    invalidDelayKinds,
    isValid: Object.keys(errors).length + invalidDelayKinds.length === 0,
  };
}
