import { Notice } from "@/components/common/Notice";
import { AppCard } from "@/components/ui/AppCard";
import { QUANTITIES } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { LimitForm } from "@/hooks/limits/useLimitForm";
import { DelayInputs } from "./DelayInputs";
import { LimitInput } from "./LimitInput";
import { PresetPicker } from "./PresetPicker";

interface LimitFormCardsProps {
  form: LimitForm;
  /** Shown under the temperature limits. */
  temperatureHint?: string;
}

export function LimitFormCards({ form, temperatureHint }: LimitFormCardsProps) {
  const { t } = useLocalization();
  return QUANTITIES.map((quantity) => (
    <AppCard key={quantity} title={t(`quantity.${quantity}`)}>
      {quantity === "temperature" && (
        <PresetPicker
          presets={form.presets}
          value={form.matchingPreset}
          onChange={form.applyPreset}
        />
      )}
      <LimitInput kind={`${quantity}Low`} control={form.control} />
      <LimitInput kind={`${quantity}High`} control={form.control} />
      {quantity === "temperature" && temperatureHint && (
        <Notice tone="info" message={temperatureHint} />
      )}
      <DelayInputs quantity={quantity} form={form} />
    </AppCard>
  ));
}
