import { useEffect, useEffectEvent, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { shallowEqual } from "react-redux";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { AlarmRule } from "@/types/sensor/config.types";
import { startTimeout } from "@/utils/async/timeout";
import {
  createLimitField,
  listFittingPresets,
  type LimitPreset,
} from "@/utils/validation/limitForm";
import {
  createLimitFormValues,
  formatDelayMinutes,
  parseLimitFormValues,
  type LimitFormValues,
  type LimitSettings,
} from "@/utils/validation/limitFormValues";
import { createLimitResolver } from "./limitResolver";

/** Validation waits this long after an edit, so that a half-typed number is not flagged. */
const TYPING_TIMEOUT_MS = 900;
const PRESET_KINDS = ["temperatureLow", "temperatureHigh"] as const;

function matchesPreset(
  { limits, delays }: LimitSettings,
  preset: LimitPreset,
): boolean {
  return PRESET_KINDS.every(
    (kind) =>
      limits[kind] === preset[kind] &&
      (preset[kind] === null || delays[kind] === preset.delaySeconds),
  );
}

function areSettingsEqual(
  first: LimitSettings,
  second: LimitSettings,
): boolean {
  return (
    shallowEqual(first.limits, second.limits) &&
    shallowEqual(first.delays, second.delays) &&
    Boolean(first.lowBatteryEnabled) === Boolean(second.lowBatteryEnabled) &&
    first.from === second.from
  );
}

export type LimitForm = ReturnType<typeof useLimitForm>;

export function useLimitForm(initialSettings: LimitSettings, rule: AlarmRule) {
  const localization = useLocalization();
  const { formatter } = localization;
  const [defaultValues] = useState(() =>
    createLimitFormValues(initialSettings, formatter),
  );
  const {
    control,
    handleSubmit,
    setValue,
    trigger,
    clearErrors,
    formState: { errors, isSubmitted },
  } = useForm({
    defaultValues,
    resolver: createLimitResolver(rule, localization),
    reValidateMode: "onSubmit",
  });
  const values = useWatch({ control }) as LimitFormValues;
  const { settings, isValid } = parseLimitFormValues(
    values,
    rule,
    formatter.unit,
  );
  const showsErrors = Object.keys(errors).length > 0;
  const presets = listFittingPresets(rule);

  const refreshErrors = useEffectEvent(() => {
    if (showsErrors || !isValid) void trigger();
  });
  const serializedValues = JSON.stringify(values);
  useEffect(
    () => startTimeout(TYPING_TIMEOUT_MS, () => refreshErrors()),
    [serializedValues],
  );

  function applyPreset(preset: LimitPreset): void {
    for (const kind of PRESET_KINDS) {
      setValue(
        `limits.${kind}`,
        createLimitField(kind, preset[kind], formatter),
      );
      setValue(
        `delayMinutes.${kind}`,
        formatDelayMinutes(preset[kind] === null ? 0 : preset.delaySeconds),
      );
    }
    setValue("hasDelay.temperature", preset.delaySeconds > 0);
    clearErrors();
  }

  return {
    control,
    handleSubmit,
    values,
    errors,
    isSubmitted,
    presets,
    matchingPreset:
      presets.find((preset) => matchesPreset(settings, preset)) ?? null,
    applyPreset,
    isChanged: !isValid || !areSettingsEqual(settings, initialSettings),
    isRejected: isSubmitted && showsErrors,
  };
}
