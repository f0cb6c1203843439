import type { ReactNode } from "react";
import { PasswordField } from "@/components/common/PasswordField";
import { Checkbox } from "@/components/ui/Checkbox";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { ConnectForm } from "@/hooks/sensor/useConnectForm";
import type { ErrorInfo } from "@/types/common/error.types";
import { describeError } from "@/utils/format/errorText";

interface ConnectPasswordFieldsProps {
  form: ConnectForm;
  error: ErrorInfo | null;
  isReadOnly: boolean;
  onSubmit(): void;
  /** Stands beside the field. The Remember option is then left out. */
  inlineButton?: ReactNode;
}

export function ConnectPasswordFields({
  form,
  error,
  isReadOnly,
  onSubmit,
  inlineButton,
}: ConnectPasswordFieldsProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { passwordStatus } = form;
  return (
    <Column gap={4}>
      <PasswordField
        value={form.password}
        onChangeText={form.setPassword}
        onSubmitEditing={onSubmit}
        returnKeyType="go"
        readOnly={isReadOnly}
        action={inlineButton}
        placeholder={passwordStatus && "••••"}
        hint={
          passwordStatus?.lifetime === "launch"
            ? t("connection.keptUntilClosed")
            : undefined
        }
        errorMessage={error && describeError(error, localization)}
      />
      {!inlineButton && (
        <Checkbox
          label={t("connection.remember")}
          isChecked={form.shouldRemember}
          onChange={form.setShouldRemember}
        />
      )}
    </Column>
  );
}
