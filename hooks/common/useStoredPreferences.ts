import { useCore } from "@/contexts/CoreContext";
import { useAppSelector } from "@/store/appStore";
import { selectPreferences } from "@/store/selectors";
import type { Preferences } from "@/types/common/preferences.types";
import { useErrorToast } from "./useErrorToast";

export function useStoredPreferences() {
  const core = useCore();
  const showError = useErrorToast();
  return {
    preferences: useAppSelector(selectPreferences),
    updatePreferences: (changes: Partial<Preferences>) =>
      void core.preferences.updatePreferences(changes).catch(showError),
  };
}
