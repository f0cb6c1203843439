import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { LIMIT_DEFINITIONS, LIMIT_KINDS } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { AlarmRule } from "@/types/sensor/config.types";
import type { Hundredths, LimitKind } from "@/types/sensor/measurement.types";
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

function isLimitEqual(
  kind: LimitKind,
  first: LimitSettings,
  second: LimitSettings,
): boolean {
  return (
    first.limits[kind] === second.limits[kind] &&
    first.delays[kind] === second.delays[kind]
  );
}

function areSettingsEqual(
  first: LimitSettings,
  second: LimitSettings,
): boolean {
  return (
    LIMIT_KINDS.every((kind) => isLimitEqual(kind, first, second)) &&
    Boolean(first.lowBatteryEnabled) === Boolean(second.lowBatteryEnabled) &&
    first.from === second.from
  );
}

export type LimitForm = ReturnType<typeof useLimitForm>;

export function useLimitForm(storedSettings: LimitSettings, rule: AlarmRule) {
  const localization = useLocalization();
  const { formatter } = localization;
  const [defaultValues] = useState(() =>
    createLimitFormValues(storedSettings, formatter),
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
  const { settings, limitErrors, isValid } = parseLimitFormValues(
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

  function setLimit(
    kind: LimitKind,
    value: Hundredths | null,
    delaySeconds: number,
  ): void {
    setValue(`limits.${kind}`, createLimitField(kind, value, formatter));
    setValue(
      `delayMinutes.${kind}`,
      formatDelayMinutes(value === null ? 0 : delaySeconds),
    );
  }

  // A restore or a reconnection can change the stored limits. Saving must not revert one that the user left alone.
  const previousStoredRef = useRef(storedSettings);
  const updateUneditedLimits = useEffectEvent(() => {
    const previous = previousStoredRef.current;
    previousStoredRef.current = storedSettings;
    if (storedSettings.lowBatteryEnabled !== previous.lowBatteryEnabled)
      setValue("lowBatteryEnabled", Boolean(storedSettings.lowBatteryEnabled));
    for (const kind of LIMIT_KINDS) {
      const isEdited =
        values.confirmedKinds?.includes(kind) ||
        limitErrors[kind] !== undefined ||
        !isLimitEqual(kind, settings, previous);
      if (isEdited || isLimitEqual(kind, storedSettings, previous)) continue;
      const delaySeconds = storedSettings.delays[kind];
      setLimit(kind, storedSettings.limits[kind], delaySeconds);
      if (delaySeconds > 0)
        setValue(`hasDelay.${LIMIT_DEFINITIONS[kind].quantity}`, true);
    }
  });
  useEffect(
    () => updateUneditedLimits(),
    [
      storedSettings.limits,
      storedSettings.delays,
      storedSettings.lowBatteryEnabled,
    ],
  );

  function applyPreset(preset: LimitPreset): void {
    for (const kind of PRESET_KINDS)
      setLimit(kind, preset[kind], preset.delaySeconds);
    setValue("hasDelay.temperature", preset.delaySeconds > 0);
    setValue("confirmedKinds", [...PRESET_KINDS]);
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
    isChanged: !isValid || !areSettingsEqual(settings, storedSettings),
    isRejected: isSubmitted && showsErrors,
  };
}
