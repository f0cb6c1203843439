import { useTranslation } from "react-i18next";

/** Returns the content of the dialog that confirms discarding unsaved changes. */
export function useDiscardPrompt() {
  const { t } = useTranslation();
  return {
    title: t("unsaved.title"),
    message: t("unsaved.message"),
    confirmLabel: t("unsaved.discard"),
    cancelLabel: t("unsaved.keep"),
    isDestructive: true,
  };
}
