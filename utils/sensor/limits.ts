import { LIMIT_DEFINITIONS, LIMIT_KINDS } from "@/constants/limits";
import type {
  Hundredths,
  LimitKind,
  Limits,
  Measurement,
  Quantity,
} from "@/types/sensor/measurement.types";

export function isLimitKind(value: string): value is LimitKind {
  return value in LIMIT_DEFINITIONS;
}

/** A value equal to the limit is in range. */
export function exceedsLimit(
  kind: LimitKind,
  value: Hundredths,
  limitValue: Hundredths,
): boolean {
  return LIMIT_DEFINITIONS[kind].isUpper
    ? value > limitValue
    : value < limitValue;
}

export function findExceededLimit(
  measurement: Measurement,
  limits: Limits,
): LimitKind | undefined {
  return LIMIT_KINDS.find((kind) => {
    const value = measurement[LIMIT_DEFINITIONS[kind].quantity];
    const limitValue = limits[kind];
    return (
      value !== null &&
      limitValue !== null &&
      exceedsLimit(kind, value, limitValue)
    );
  });
}

export function exceedsLimits(
  quantity: Quantity,
  value: Hundredths | null,
  limits: Limits,
): boolean {
  const measurement = { temperature: null, humidity: null, [quantity]: value };
  return findExceededLimit(measurement, limits) !== undefined;
}

export function listDifferingKinds(first: Limits, second: Limits): LimitKind[] {
  return LIMIT_KINDS.filter((kind) => first[kind] !== second[kind]);
}

export function areLimitsEqual(first: Limits, second: Limits): boolean {
  return listDifferingKinds(first, second).length === 0;
}

export function mapLimitKinds<Value>(
  getValue: (kind: LimitKind, index: number) => Value,
): Record<LimitKind, Value> {
  const entries = LIMIT_KINDS.map((kind, index) => [
    kind,
    getValue(kind, index),
  ]);
  return Object.fromEntries(entries) as Record<LimitKind, Value>;
}

/** Copies the four limits out of a larger object. */
export function pickLimits(source: Limits): Limits {
  return mapLimitKinds((kind) => source[kind]);
}
