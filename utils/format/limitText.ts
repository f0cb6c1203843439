import {
  LIMIT_DEFINITIONS,
  NO_DELAYS,
  NO_LIMITS,
  QUANTITIES,
} from "@/constants/limits";
import type { Localization } from "@/types/common/localization.types";
import type { Excursion } from "@/types/history/excursion.types";
import type { Delays, Place } from "@/types/place/place.types";
import type {
  Hundredths,
  Limits,
  Quantity,
} from "@/types/sensor/measurement.types";
import { areLimitsEqual } from "@/utils/sensor/limits";
import { getLimitDecimalCount } from "@/utils/validation/limitForm";

export function formatLimit(
  quantity: Quantity,
  value: Hundredths,
  { formatter }: Localization,
): string {
  return formatter.formatQuantity(
    quantity,
    value,
    getLimitDecimalCount(quantity, value, formatter.unit),
  );
}

/** A peak has two decimals, so that it never reads the same as its limit. */
export function formatPeak(
  { kind, peakValue }: Pick<Excursion, "kind" | "peakValue">,
  { formatter }: Localization,
): string {
  const { quantity } = LIMIT_DEFINITIONS[kind];
  return formatter.formatQuantity(quantity, peakValue, 2);
}

/** Returns null when the quantity has no limit. */
function describeQuantityLimits(
  limits: Limits,
  quantity: Quantity,
  localization: Localization,
): string | null {
  const { t } = localization;
  const [low, high] = [limits[`${quantity}Low`], limits[`${quantity}High`]].map(
    (value) =>
      value === null ? null : formatLimit(quantity, value, localization),
  );
  if (low && high) return t("limits.between", { low, high });
  if (low) return t("limits.atLeast", { low });
  return high && t("limits.atMost", { high });
}

export function describeDelay(
  delaySeconds: number,
  { t, formatter }: Localization,
): string {
  return t("limits.delay.value", {
    duration: formatter.formatDuration(delaySeconds).replace(" ", "\u00a0"),
  });
}

/** Unequal delays are listed in the order of their limits. Returns null when there is none. */
function describeQuantityDelays(
  limits: Limits,
  delays: Delays,
  quantity: Quantity,
  { t, formatter }: Localization,
): string | null {
  const kinds = [`${quantity}Low`, `${quantity}High`] as const;
  const values = [
    ...new Set(
      kinds.filter((kind) => limits[kind] !== null).map((kind) => delays[kind]),
    ),
  ];
  if (values.every((seconds) => seconds === 0)) return null;
  return t("limits.delay.value", {
    duration: values.map(formatter.formatDuration).join(" / "),
  });
}

export function describeLimits(
  limits: Limits,
  localization: Localization,
  delays: Delays = NO_DELAYS,
): string {
  const descriptions = QUANTITIES.flatMap((quantity) => {
    const range = describeQuantityLimits(limits, quantity, localization);
    const delay = describeQuantityDelays(
      limits,
      delays,
      quantity,
      localization,
    );
    return delay ? `${range}, ${delay}` : (range ?? []);
  });
  return descriptions.join(" · ") || localization.t("limits.none");
}

/** A place has no limits only once its sensor's own are known. */
export function describeAbsentLimits(
  { hasUnreadLimits }: Pick<Place, "hasUnreadLimits">,
  { t }: Localization,
): string {
  return t(hasUnreadLimits ? "sensor.status.limitsUnknown" : "limits.none");
}

export function describePlaceLimits(
  place: Pick<Place, "limits" | "hasUnreadLimits">,
  localization: Localization,
  delays?: Delays,
): string {
  return areLimitsEqual(place.limits, NO_LIMITS)
    ? describeAbsentLimits(place, localization)
    : describeLimits(place.limits, localization, delays);
}

export function describeLimitConflict(
  placeLimits: Limits,
  sensorLimits: Limits,
  localization: Localization,
): string[] {
  const { t } = localization;
  return [
    t("limitConflict.inForce", {
      limits: describeLimits(placeLimits, localization),
    }),
    t("limitConflict.onSensor", {
      limits: describeLimits(sensorLimits, localization),
    }),
  ];
}

export function describeExcursion(
  { kind, limitValue }: Pick<Excursion, "kind" | "limitValue">,
  localization: Localization,
): string {
  const { quantity, isUpper } = LIMIT_DEFINITIONS[kind];
  return localization.t(isUpper ? "excursions.above" : "excursions.below", {
    limit: formatLimit(quantity, limitValue, localization),
  });
}
