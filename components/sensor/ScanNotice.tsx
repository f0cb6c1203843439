import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { Button } from "@/components/ui/Button";
import { useCore } from "@/contexts/CoreContext";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import type { ScanState } from "@/types/bluetooth/link.types";

/** Returns what prevents scanning, or null. */
export function getScanProblem({ status, cause }: ScanState) {
  return status === "permissionNeeded" || status === "bluetoothOff"
    ? status
    : cause;
}

interface ScanNoticeProps {
  problem: NonNullable<ReturnType<typeof getScanProblem>>;
}

export function ScanNotice({ problem }: ScanNoticeProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useCore();
  const showError = useErrorToast();
  return (
    <Notice tone="warning" message={t(`list.notice.${problem}`)}>
      {problem === "permissionNeeded" && (
        <Button
          label={t("list.openSettings")}
          onPress={() => void openSystemSettings().catch(showError)}
        />
      )}
    </Notice>
  );
}
