import { ErrorNotice } from "@/components/common/ErrorNotice";
import { Notice } from "@/components/common/Notice";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { FocusRegion } from "@/components/ui/FocusRegion";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAnnouncement } from "@/hooks/common/useAnnouncement";
import type { ConnectForm } from "@/hooks/sensor/useConnectForm";
import type { Device } from "@/hooks/sensor/useDevice";
import { isLoggerBusy } from "@/service/facade/sensor.facade";
import type { ErrorCode } from "@/types/common/error.types";
import { ConnectPasswordFields } from "./ConnectPasswordFields";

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
  /** A form's footer leaves room for only one row above the keyboard. */
  isInForm?: boolean;
}

/** With a remembered password, it shrinks to the Connect button. */
export function ConnectCard({
  device: { nearby, stored, capabilities, connection },
  form,
  hiddenErrorCode,
  isInForm,
}: ConnectCardProps) {
  const { t } = useLocalization();
  const { status } = connection;
  const isConnecting = status === "connecting" || status === "authenticating";
  const isBusy = isLoggerBusy(nearby, stored);
  const isLockedOut = form.lockoutSeconds > 0;
  const showsPasswordField = capabilities?.password && !form.isRemembered;
  const error = form.error?.code === hiddenErrorCode ? null : form.error;
  const fieldError =
    showsPasswordField && error && PASSWORD_ERROR_CODES.includes(error.code)
      ? error
      : null;
  const Container = form.isRemembered ? Column : AppCard;

  // The countdown itself would be spoken every second.
  useAnnouncement(isLockedOut ? t("error.lockedOut") : null);

  const submitForm = () => form.connectSensor();
  const hasInlineButton = isInForm && showsPasswordField;
  const connectButton = (
    <AppButton
      label={t(isConnecting ? `connection.${status}` : "connection.connect")}
      icon={hasInlineButton ? undefined : "bluetooth-outline"}
      onPress={submitForm}
      isBusy={isConnecting}
      isDisabled={isLockedOut}
    />
  );

  return (
    <Container>
      {isBusy && (
        <Notice tone="warning" message={t("connection.notAccepting")} />
      )}
      {form.passwordStatus?.isUnconfirmed && !isConnecting && (
        <Notice tone="warning" message={t("connection.unconfirmedPassword")} />
      )}
      {!fieldError && <ErrorNotice error={error} />}
      {isLockedOut && (
        <Notice
          tone="neutral"
          message={t("connection.lockout", { seconds: form.lockoutSeconds })}
        />
      )}
      <FocusRegion gap={8}>
        {showsPasswordField && (
          <ConnectPasswordFields
            form={form}
            error={fieldError}
            isReadOnly={isConnecting}
            onSubmit={submitForm}
            inlineButton={hasInlineButton && connectButton}
          />
        )}
        {!capabilities?.password && !isBusy && (
          <AppText variant="detail" isMuted>
            {t(
              capabilities?.usesSystemPairing
                ? "connection.pairingHint"
                : "connection.openHint",
            )}
          </AppText>
        )}
        {!hasInlineButton && connectButton}
        {isConnecting && (
          <AppButton
            variant="outlined"
            label={t("common.cancel")}
            onPress={form.disconnectSensor}
          />
        )}
      </FocusRegion>
    </Container>
  );
}
