import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePlatform } from "@/contexts/PlatformContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import { useAppSelector } from "@/store/appStore";
import { selectScanProblem } from "@/store/selectors";
import type { SettingsPage } from "@/types/platform/services.types";

/** Returns why the phone cannot scan and the next step, or null while it can. */
export function useScanProblem() {
  const { t } = useLocalization();
  const { isLocationRequired, openSettings } = usePlatform();
  const { refreshScan } = useFacade().scanner;
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const problem = useAppSelector(selectScanProblem);
  if (!problem) return null;

  const buildSettingsAction = (page: SettingsPage) => ({
    label: t("list.openSettings"),
    onPress: () => void openSettings(page).catch(showError),
  });
  const actions = {
    permissionNeeded: buildSettingsAction("app"),
    bluetoothOff: buildSettingsAction("bluetooth"),
    locationOff: buildSettingsAction("location"),
    scanFailed: { label: t("list.scanAgain"), onPress: refreshScan },
    bluetoothUnsupported: {
      label: t("list.openSaved"),
      onPress: () => navigation.navigate("SavedData"),
    },
  };
  const messageKey =
    problem === "permissionNeeded" && !isLocationRequired
      ? "bluetoothPermissionNeeded"
      : problem;
  return { message: t(`list.notice.${messageKey}`), action: actions[problem] };
}
