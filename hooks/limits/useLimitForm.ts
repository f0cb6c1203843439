import { useEffect, useState } from "react";
import { LIMIT_DEFINITIONS, MIN_LIMIT_DIFFERENCE } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { AlarmRule } from "@/types/sensor/config.types";
import type { LimitKind, Limits } from "@/types/sensor/measurement.types";
import { convertToDisplayUnit } from "@/utils/number/rounding";
import { areLimitsEqual, mapLimitKinds } from "@/utils/sensor/limits";
import {
  createLimitField,
  getAllowedRange,
  listFittingPresets,
  validateLimitFields,
  type LimitField,
} from "@/utils/validation/limitForm";

/** Errors stay hidden this long after a keystroke, so that a half-typed number is not flagged. */
const TYPING_TIMEOUT_MS = 900;

export type LimitForm = ReturnType<typeof useLimitForm>;

export function useLimitForm(initialLimits: Limits, rule: AlarmRule) {
  const { t, formatter } = useLocalization();
  const [fields, setFields] = useState(() =>
    mapLimitKinds((kind) =>
      createLimitField(kind, initialLimits[kind], formatter),
    ),
  );
  const [isTyping, setIsTyping] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { limits, errors } = validateLimitFields(fields, rule, formatter.unit);
  const isValid = Object.keys(errors).length === 0;

  useEffect(() => {
    const timer = setTimeout(() => setIsTyping(false), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [fields]);

  function updateField(kind: LimitKind, changes: Partial<LimitField>): void {
    setFields((current) => ({
      ...current,
      [kind]: { ...current[kind], ...changes },
    }));
  }

  function getErrorMessage(kind: LimitKind): string | null {
    const error = errors[kind];
    if (!error || isTyping || (error.code === "empty" && !wasSubmitted))
      return null;
    const { quantity } = LIMIT_DEFINITIONS[kind];
    const [min, max] = getAllowedRange(quantity, rule).map((value) =>
      formatter.formatQuantity(quantity, value, 0),
    );
    const difference =
      convertToDisplayUnit(quantity, MIN_LIMIT_DIFFERENCE, formatter.unit) -
      convertToDisplayUnit(quantity, 0, formatter.unit);
    return t(`limits.error.${error.code}`, {
      min,
      max,
      nearest: formatter.formatQuantity(quantity, error.nearestValue),
      difference: `${formatter.formatNumber(difference, 1)} ${formatter.getUnitSymbol(quantity)}`,
    });
  }

  return {
    presets: listFittingPresets(rule),
    fields,
    limits,
    isChanged: !isValid || !areLimitsEqual(limits, initialLimits),
    isRejected: wasSubmitted && !isValid && !isTyping,
    getErrorMessage,
    setEnabled: (kind: LimitKind, isEnabled: boolean) =>
      updateField(kind, { isEnabled }),
    setText(kind: LimitKind, text: string): void {
      setIsTyping(true);
      updateField(kind, { text, exactValue: null });
    },
    applyPreset(
      preset: Pick<Limits, "temperatureLow" | "temperatureHigh">,
    ): void {
      updateField(
        "temperatureLow",
        createLimitField("temperatureLow", preset.temperatureLow, formatter),
      );
      updateField(
        "temperatureHigh",
        createLimitField("temperatureHigh", preset.temperatureHigh, formatter),
      );
    },
    /** Shows every error, and returns the limits when there is none. */
    submitLimits(): Limits | null {
      setWasSubmitted(true);
      setIsTyping(false);
      return isValid ? limits : null;
    },
  };
}
