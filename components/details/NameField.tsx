import { AppButton } from "@/components/ui/AppButton";
import { TextField } from "@/components/ui/TextField";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { NameForm } from "@/hooks/sensor/useNameForm";
import { describeError } from "@/utils/format/errorText";
import { WaitingWriteNotice } from "./WaitingWriteNotice";

interface NameFieldProps {
  deviceId: string;
  form: NameForm;
}

export function NameField({ deviceId, form }: NameFieldProps) {
  const localization = useLocalization();
  const { t } = localization;
  return (
    <>
      <TextField
        label={t("details.name")}
        value={form.text}
        onChangeText={form.setText}
        onSubmitEditing={() => form.saveName()}
        returnKeyType="done"
        autoCorrect={false}
        readOnly={form.isSaving}
        hint={form.hint}
        errorMessage={
          form.validationMessage ??
          (form.error && describeError(form.error, localization))
        }
        action={
          <AppButton
            variant="tinted"
            label={t("common.save")}
            onPress={form.saveName}
            isBusy={form.isSaving}
          />
        }
      />
      <WaitingWriteNotice deviceId={deviceId} kind="name" />
    </>
  );
}
