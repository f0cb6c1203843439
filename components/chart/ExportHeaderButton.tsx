import { useLayoutEffect } from "react";
import useLatestCallback from "use-latest-callback";
import { IconButton } from "@/components/ui/IconButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { RootStackParams } from "@/types/common/navigation.types";

/** Puts Export in the screen's header. A change of `params` does not render the header again. */
export function ExportHeaderButton(params: RootStackParams["Export"]) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const openExport = useLatestCallback(() =>
    navigation.navigate("Export", params),
  );
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="share-outline"
          label={t("common.export")}
          onPress={openExport}
        />
      ),
    });
  }, [navigation, openExport, t]);
  return null;
}
