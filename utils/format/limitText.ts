import { LIMIT_DEFINITIONS, QUANTITIES } from "@/constants/limits";
import type { Localization } from "@/types/common/localization.types";
import type { Excursion } from "@/types/history/excursion.types";
import type {
  Hundredths,
  Limits,
  Quantity,
} from "@/types/sensor/measurement.types";
import { getLimitDecimalCount } from "@/utils/validation/limitForm";

function formatLimit(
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

export function describeLimits(
  limits: Limits,
  localization: Localization,
): string {
  const descriptions = QUANTITIES.flatMap(
    (quantity) => describeQuantityLimits(limits, quantity, localization) ?? [],
  );
  return descriptions.join(" · ") || localization.t("limits.none");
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
