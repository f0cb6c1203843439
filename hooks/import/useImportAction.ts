import { useLocalization } from "@/contexts/LocalizationContext";
import { showErrorToast, showSuccessToast } from "@/hooks/common/feedback";
import { useAction } from "@/hooks/common/useAction";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type {
  ImportPreview,
  ImportTarget,
  PickedLogFile,
} from "@/types/import/import.types";
import { getErrorInfo, hasErrorCode } from "@/utils/async/appError";
import { describeError } from "@/utils/format/errorText";

/** Starts an import. If the user has left by the time that it ends, a toast gives the outcome. */
export function useImportAction(file: PickedLogFile, onImported: () => void) {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  return useAction(async (preview: ImportPreview, targets: ImportTarget[]) => {
    try {
      const { places } = await file.importFile(preview, targets);
      const hasAdded = places.some((place) => place.addedRecordCount > 0);
      onImported();
      if (navigation.isFocused()) return;
      if (hasAdded) showSuccessToast(t("fileImport.imported"), file.name);
      else showErrorToast(`${t("fileImport.nothingNew")}\n${file.name}`);
    } catch (error) {
      // The task publishes every error but that of not starting.
      if (hasErrorCode(error, "taskBusy")) throw error;
      if (!navigation.isFocused() && !hasErrorCode(error, "cancelled"))
        showErrorToast(
          `${t("fileImport.notImported")}\n${describeError(getErrorInfo(error), localization)}`,
        );
    }
  });
}
