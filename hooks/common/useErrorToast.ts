import { useLocalization } from "@/contexts/LocalizationContext";
import { getErrorInfo } from "@/utils/async/appError";
import { describeError } from "@/utils/format/errorText";
import { showErrorToast } from "./feedback";

/** Returns a `catch` handler for actions that have no field or card to show an error in. */
export function useErrorToast(): (error: unknown) => void {
  const localization = useLocalization();
  return (error) =>
    showErrorToast(describeError(getErrorInfo(error), localization));
}
