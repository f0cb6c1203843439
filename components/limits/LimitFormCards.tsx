import { useTranslation } from "react-i18next";
import { LabeledControl } from "@/components/common/LabeledControl";
import { AppCard } from "@/components/ui/AppCard";
import { RadioGroup } from "@/components/ui/RadioGroup";
import type { LimitForm } from "@/hooks/limits/useLimitForm";
import { LimitInput } from "./LimitInput";

interface LimitFormCardsProps {
  form: LimitForm;
}

export function LimitFormCards({ form }: LimitFormCardsProps) {
  const { t } = useTranslation();
  const { temperatureLow, temperatureHigh } = form.limits;
  const matchingPreset = form.presets.find(
    (preset) =>
      preset.temperatureLow === temperatureLow &&
      preset.temperatureHigh === temperatureHigh,
  );
  return (
    <>
      <AppCard title={t("quantity.temperature")}>
        <LabeledControl label={t("limits.presets")}>
          <RadioGroup
            appearance="chips"
            label={t("limits.presets")}
            options={form.presets}
            value={matchingPreset ?? null}
            getOptionLabel={({ id }) => t(`limits.preset.${id}`)}
            onChange={(preset) => form.applyPreset(preset)}
          />
        </LabeledControl>
        <LimitInput kind="temperatureLow" form={form} />
        <LimitInput kind="temperatureHigh" form={form} />
      </AppCard>
      <AppCard title={t("quantity.humidity")}>
        <LimitInput kind="humidityLow" form={form} />
        <LimitInput kind="humidityHigh" form={form} />
      </AppCard>
    </>
  );
}
