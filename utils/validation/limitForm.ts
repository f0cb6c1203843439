import {
  LIMIT_DEFINITIONS,
  LIMIT_KINDS,
  LIMIT_PRESETS,
  MIN_LIMIT_DIFFERENCE,
  NO_LIMITS,
  QUANTITIES,
  TEMPERATURE_LIMIT_RANGE,
} from "@/constants/limits";
import type { AlarmRule } from "@/types/sensor/config.types";
import type {
  Hundredths,
  LimitKind,
  Limits,
  Quantity,
  TemperatureUnit,
} from "@/types/sensor/measurement.types";
import {
  formatDecimal,
  parseDecimal,
  type DecimalError,
} from "@/utils/number/decimal";
import {
  convertToCelsius,
  convertToDisplayUnit,
  roundToInteger,
} from "@/utils/number/rounding";

export interface LimitField {
  isEnabled: boolean;
  text: string;
  /** The stored value behind `text`. Null once the user edits it. */
  exactValue: Hundredths | null;
}

type LimitFields = Record<LimitKind, LimitField>;

export interface LimitError {
  code: DecimalError | "outOfRange" | "wholeUnits" | "lowNotBelowHigh";
  /** For `wholeUnits`: the closest value that the sensor can store. */
  nearestValue?: Hundredths;
}

interface LimitValidation {
  limits: Limits;
  errors: Partial<Record<LimitKind, LimitError>>;
}

function convertToStoredUnit(
  quantity: Quantity,
  value: Hundredths,
  unit: TemperatureUnit,
): Hundredths {
  return quantity === "temperature" ? convertToCelsius(value, unit) : value;
}

/** Returns 1 when one decimal in the display unit converts back to the stored value, otherwise 2. */
export function getLimitDecimalCount(
  quantity: Quantity,
  value: Hundredths,
  unit: TemperatureUnit,
): number {
  return convertToDisplayUnit(quantity, value, unit) % 10 === 0 ? 1 : 2;
}

export function createLimitField(
  kind: LimitKind,
  value: Hundredths | null,
  {
    unit,
    decimalSeparator,
  }: { unit: TemperatureUnit; decimalSeparator: string },
): LimitField {
  if (value === null) return { isEnabled: false, text: "", exactValue: null };
  const { quantity } = LIMIT_DEFINITIONS[kind];
  const text = formatDecimal(
    convertToDisplayUnit(quantity, value, unit),
    getLimitDecimalCount(quantity, value, unit),
    decimalSeparator,
  );
  return { isEnabled: true, text, exactValue: value };
}

export function getAllowedRange(
  quantity: Quantity,
  rule: AlarmRule,
): readonly [Hundredths, Hundredths] {
  return quantity === "temperature"
    ? (rule.temperatureRange ?? TEMPERATURE_LIMIT_RANGE)
    : rule.humidityRange;
}

function parseLimitField(
  field: LimitField,
  quantity: Quantity,
  rule: AlarmRule,
  unit: TemperatureUnit,
): { value: Hundredths } | { error: LimitError } {
  const typed = parseDecimal(field.text);
  if ("error" in typed) return { error: { code: typed.error } };
  const value =
    field.exactValue ?? convertToStoredUnit(quantity, typed.value, unit);
  const [min, max] = getAllowedRange(quantity, rule);
  if (value < min || value > max) return { error: { code: "outOfRange" } };
  const nearestValue = roundToInteger(value / rule.step) * rule.step;
  return value === nearestValue
    ? { value }
    : { error: { code: "wholeUnits", nearestValue } };
}

/** `limits` is complete only when `errors` is empty. */
export function validateLimitFields(
  fields: LimitFields,
  rule: AlarmRule,
  unit: TemperatureUnit,
): LimitValidation {
  const { limits, errors }: LimitValidation = {
    limits: { ...NO_LIMITS },
    errors: {},
  };
  for (const kind of LIMIT_KINDS) {
    if (!fields[kind].isEnabled) continue;
    const result = parseLimitField(
      fields[kind],
      LIMIT_DEFINITIONS[kind].quantity,
      rule,
      unit,
    );
    if ("error" in result) errors[kind] = result.error;
    else limits[kind] = result.value;
  }
  for (const quantity of QUANTITIES) {
    const low = limits[`${quantity}Low`];
    const high = limits[`${quantity}High`];
    if (low !== null && high !== null && high - low < MIN_LIMIT_DIFFERENCE)
      errors[`${quantity}High`] = { code: "lowNotBelowHigh" };
  }
  return { limits, errors };
}

/** Tests whether a sensor with `rule` can store the values exactly. */
export function canStoreLimits(
  limits: Partial<Limits>,
  rule: AlarmRule,
): boolean {
  return LIMIT_KINDS.every((kind) => {
    const value = limits[kind] ?? null;
    const [min, max] = getAllowedRange(LIMIT_DEFINITIONS[kind].quantity, rule);
    return (
      value === null ||
      (value >= min && value <= max && value % rule.step === 0)
    );
  });
}

export type LimitPreset = (typeof LIMIT_PRESETS)[number];

export function listFittingPresets(rule: AlarmRule): LimitPreset[] {
  return LIMIT_PRESETS.filter((preset) => canStoreLimits(preset, rule));
}
