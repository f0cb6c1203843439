import { useState } from "react";
import { Notice } from "@/components/common/Notice";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePlatform } from "@/contexts/PlatformContext";

/** Warns that a deletion does not reach the file that a recovery has left, if there is one. */
export function DamagedFileNotice() {
  const { t } = useLocalization();
  const [hasDamagedFiles] = useState(usePlatform().hasDamagedFiles);
  if (!hasDamagedFiles) return null;
  return <Notice tone="warning" message={t("damagedFile.keepsCopy")} />;
}
