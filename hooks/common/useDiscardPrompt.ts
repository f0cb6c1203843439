import { useLocalization } from "@/contexts/LocalizationContext";

/** Returns the content of the dialog that confirms discarding unsaved changes. */
export function useDiscardPrompt() {
  const { t } = useLocalization();
  return {
    title: t("unsaved.title"),
    message: t("unsaved.message"),
    confirmLabel: t("unsaved.discard"),
    cancelLabel: t("unsaved.keep"),
    isDestructive: true,
  };
}
