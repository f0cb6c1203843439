import type { FallbackComponentProps } from "react-native-error-boundary";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { FullScreenMessage } from "@/components/common/FullScreenMessage";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePlatform } from "@/contexts/PlatformContext";
import { useAction } from "@/hooks/common/useAction";
import type { ErrorInfo } from "@/types/common/error.types";
import { describeError } from "@/utils/format/errorText";

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  const { t } = useLocalization();
  const sharing = useAction(usePlatform().diagnostics.shareDiagnostics);
  return (
    <FullScreenMessage
      icon="alert-circle-outline"
      title={title}
      message={message}
    >
      <AppButton
        label={t("common.retry")}
        icon="refresh-outline"
        onPress={onRetry}
      />
      <AppButton
        variant="text"
        label={t("settings.shareDiagnostics")}
        onPress={sharing.runAction}
      />
      <ErrorNotice error={sharing.error} />
    </FullScreenMessage>
  );
}

export function CrashScreen({ resetError }: FallbackComponentProps) {
  const { t } = useLocalization();
  return (
    <FailureScreen
      title={t("startup.crashTitle")}
      message={t("startup.crashMessage")}
      onRetry={resetError}
    />
  );
}

interface StartupFailureScreenProps {
  error: ErrorInfo;
}

export function StartupFailureScreen({ error }: StartupFailureScreenProps) {
  const localization = useLocalization();
  const { runAction } = useAction(usePlatform().launcher.startApp);
  return (
    <FailureScreen
      title={localization.t("startup.title")}
      message={describeError(error, localization)}
      onRetry={runAction}
    />
  );
}
