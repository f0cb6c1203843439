import type { SerializedError } from "@reduxjs/toolkit";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { ErrorInfo } from "@/types/common/error.types";
import { describeError } from "@/utils/format/errorText";
import { Notice } from "./Notice";

interface ErrorNoticeProps {
  error: ErrorInfo | SerializedError | null | undefined;
  title?: string;
  onRetry?(): void;
}

/** Renders nothing without an error. */
export function ErrorNotice({ error, title, onRetry }: ErrorNoticeProps) {
  const localization = useLocalization();
  if (!error) return null;
  // Only an exception inside the query layer itself has a message.
  const errorInfo: ErrorInfo =
    "message" in error ? { code: "unexpected" } : (error as ErrorInfo);
  return (
    <Notice
      tone="alarm"
      title={title}
      message={describeError(errorInfo, localization)}
    >
      {onRetry && (
        <AppButton label={localization.t("common.retry")} onPress={onRetry} />
      )}
    </Notice>
  );
}
