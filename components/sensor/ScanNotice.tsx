import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { useAppSelector } from "@/store/appStore";
import { selectScanProblem } from "@/store/selectors";
import { OpenSettingsButton } from "./OpenSettingsButton";

/** Renders nothing while scanning is possible. */
export function ScanNotice() {
  const { t } = useTranslation();
  const problem = useAppSelector(selectScanProblem);
  if (!problem) return null;
  return (
    <Notice tone="warning" message={t(`list.notice.${problem}`)}>
      {problem === "permissionNeeded" && <OpenSettingsButton />}
    </Notice>
  );
}
