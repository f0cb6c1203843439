import { IconButton } from "@/components/ui/IconButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";

function BackButton() {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="chevron-back-outline"
      label={t("common.back")}
      onPress={navigation.goBack}
    />
  );
}

/** Stands in for what a phone's header provides: a translated back button, margins and a title of fixed size. */
export const browserHeaderOptions = {
  headerLeft: ({ canGoBack }: { canGoBack?: boolean }) =>
    canGoBack ? <BackButton /> : null,
  headerLeftContainerStyle: { paddingLeft: 4 },
  headerRightContainerStyle: { paddingRight: 4, flexBasis: "auto" },
  headerTitleContainerStyle: { flexShrink: 1 },
  headerTitleAllowFontScaling: false,
};
