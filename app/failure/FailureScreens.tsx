import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import type { FallbackComponentProps } from "react-native-error-boundary";
import { EmptyState } from "@/components/common/EmptyState";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import type { ErrorInfo } from "@/types/common/error.types";
import { describeError } from "@/utils/format/errorText";

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        <AppButton
          label={t("common.retry")}
          icon="refresh-outline"
          onPress={onRetry}
        />
      </EmptyState>
    </ScrollView>
  );
}

export function CrashScreen({ resetError }: FallbackComponentProps) {
  const { t } = useTranslation();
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
  onRetry(): void;
}

export function StartupFailureScreen({
  error,
  onRetry,
}: StartupFailureScreenProps) {
  const localization = useLocalization();
  return (
    <FailureScreen
      title={localization.t("startup.title")}
      message={describeError(error, localization)}
      onRetry={onRetry}
    />
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({ page: { flexGrow: 1, backgroundColor: palette.page } }),
);
