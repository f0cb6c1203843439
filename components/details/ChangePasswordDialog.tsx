import { valibotResolver } from "@hookform/resolvers/valibot";
import { useForm } from "react-hook-form";
import * as v from "valibot";
import { FormDialog } from "@/components/form/FormDialog";
import { FormTextField } from "@/components/form/FormTextField";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showErrorToast, showSuccessToast } from "@/hooks/common/feedback";
import type { TextRule } from "@/types/sensor/config.types";
import { validateText } from "@/utils/validation/textValidation";
import { WaitingWriteNotice } from "./WaitingWriteNotice";

function createPasswordSchema(rule: TextRule) {
  const passwordSchema = v.pipe(
    v.string(),
    v.check(
      (password) => validateText(password, rule) === null,
      ({ input }) => `textError.${validateText(input, rule)}`,
    ),
  );
  return v.pipe(
    v.object({ newPassword: passwordSchema, repeat: v.string() }),
    v.forward(
      v.check(
        ({ newPassword, repeat }) => newPassword === repeat,
        "changePassword.mismatch",
      ),
      ["repeat"],
    ),
  );
}

interface ChangePasswordDialogProps {
  deviceId: string;
  rule: TextRule;
  onClose(): void;
}

export function ChangePasswordDialog({
  deviceId,
  rule,
  onClose,
}: ChangePasswordDialogProps) {
  const { t } = useLocalization();
  const { sensorSettings } = useFacade();
  const form = useForm({
    resolver: valibotResolver(createPasswordSchema(rule)),
    defaultValues: { newPassword: "", repeat: "" },
  });

  async function changePassword(password: string): Promise<void> {
    const result = await sensorSettings.changePassword(deviceId, password);
    if (result === "changed") showSuccessToast(t("changePassword.done"));
    else showErrorToast(t("changePassword.unconfirmed"));
  }

  return (
    <FormDialog
      title={t("changePassword.title")}
      message={t("changePassword.message")}
      confirmLabel={t("changePassword.confirm")}
      form={form}
      onSubmit={({ newPassword }) => changePassword(newPassword)}
      onClose={onClose}
    >
      <WaitingWriteNotice deviceId={deviceId} kind="password" />
      {(["newPassword", "repeat"] as const).map((name) => (
        <FormTextField
          key={name}
          label={t(`changePassword.${name}`)}
          control={form.control}
          name={name}
          errorValues={rule}
          isPassword
          keyboardType={rule.isAsciiOnly ? "ascii-capable" : "default"}
        />
      ))}
    </FormDialog>
  );
}
