import { ErrorNotice } from "@/components/common/ErrorNotice";
import { Notice } from "@/components/common/Notice";
import { PasswordField } from "@/components/common/PasswordField";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Checkbox } from "@/components/ui/Checkbox";
import { FocusRegion } from "@/components/ui/FocusRegion";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAnnouncement } from "@/hooks/common/useAnnouncement";
import type { ConnectForm } from "@/hooks/sensor/useConnectForm";
import type { Device } from "@/hooks/sensor/useDevice";
import type { ErrorCode } from "@/types/common/error.types";
import { describeError } from "@/utils/format/errorText";

const PASSWORD_ERROR_CODES: ErrorCode[] = [
  "wrongPassword",
  "passwordRequired",
  "authTimeout",
];

interface ConnectCardProps {
  device: Device;
  form: ConnectForm;
  /** An error that the screen already shows elsewhere. */
  hiddenErrorCode?: ErrorCode;
}

export function ConnectCard({
  device: { capabilities, connection },
  form,
  hiddenErrorCode,
}: ConnectCardProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { status } = connection;
  const isBusy = status === "connecting" || status === "authenticating";
  const isLockedOut = form.lockoutSeconds > 0;
  const error = form.error?.code === hiddenErrorCode ? null : form.error;
  const passwordError =
    error && PASSWORD_ERROR_CODES.includes(error.code) ? error : null;

  // The countdown itself would be spoken every second.
  useAnnouncement(isLockedOut ? t("error.lockedOut") : null);

  function submitForm(): void {
    if (!isLockedOut) form.connectSensor();
  }

  return (
    <AppCard>
      {!passwordError && <ErrorNotice error={error} />}
      {isLockedOut && (
        <Notice
          tone="neutral"
          message={t("connection.lockout", { seconds: form.lockoutSeconds })}
        />
      )}
      <FocusRegion gap={8}>
        {capabilities?.password ? (
          <Column gap={4}>
            <PasswordField
              value={form.password}
              onChangeText={form.setPassword}
              onSubmitEditing={submitForm}
              returnKeyType="go"
              readOnly={isBusy}
              placeholder={form.isRemembered ? "••••••••" : undefined}
              hint={form.isRemembered ? t("connection.remembered") : undefined}
              errorMessage={
                passwordError && describeError(passwordError, localization)
              }
            />
            {!form.isRemembered && (
              <Checkbox
                label={t("connection.remember")}
                isChecked={form.shouldRemember}
                onChange={form.setShouldRemember}
              />
            )}
          </Column>
        ) : (
          <AppText variant="detail" isMuted>
            {t(
              capabilities?.usesSystemPairing
                ? "connection.pairingHint"
                : "connection.openHint",
            )}
          </AppText>
        )}
        <AppButton
          label={t(isBusy ? `connection.${status}` : "connection.connect")}
          icon="bluetooth-outline"
          onPress={submitForm}
          isBusy={isBusy}
          isDisabled={isLockedOut}
        />
      </FocusRegion>
      {form.isRemembered && (
        <AppButton
          variant="text"
          label={t("connection.forget")}
          onPress={form.forgetPassword}
          isDisabled={isBusy}
        />
      )}
    </AppCard>
  );
}
