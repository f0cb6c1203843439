import { Notice } from "@/components/common/Notice";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppSelector } from "@/store/appStore";

/** For a screen that waits for adverts. Renders nothing unless the scan is deferred. */
export function DeferredScanNotice() {
  const { t } = useLocalization();
  const isDeferred = useAppSelector(({ scan }) => scan.cause === "deferred");
  return (
    isDeferred && <Notice tone="info" message={t("list.notice.deferred")} />
  );
}
