import { useTranslation } from "react-i18next";
import { DateField } from "@/components/common/DateField";
import { AppCard } from "@/components/ui/AppCard";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextField } from "@/components/ui/TextField";
import { MAX_NOTE_LENGTH } from "@/constants/limits";
import type { BackdateForm } from "@/hooks/limits/useBackdateForm";

interface BackdateCardProps {
  form: BackdateForm;
}

export function BackdateCard({ form }: BackdateCardProps) {
  const { t } = useTranslation();
  return (
    <AppCard>
      <SwitchRow
        label={t("limits.backdate")}
        hint={t("limits.backdateHint")}
        value={form.isEnabled}
        onChange={form.setIsEnabled}
      />
      {form.isEnabled && (
        <>
          <DateField
            label={t("limits.backdateFrom")}
            value={form.date}
            onChange={form.setDate}
          />
          <TextField
            label={t("limits.reason")}
            value={form.reason}
            onChangeText={form.setReason}
            maxLength={MAX_NOTE_LENGTH}
            hint={t("limits.reasonHint")}
            errorMessage={form.isRejected ? t("textError.required") : null}
          />
        </>
      )}
    </AppCard>
  );
}
