import { useFacade } from "@/contexts/FacadeContext";
import { useAppSelector } from "@/store/appStore";
import { selectPreferences } from "@/store/selectors";
import type { Preferences } from "@/types/common/preferences.types";
import { useErrorToast } from "./useErrorToast";

export function useStoredPreferences() {
  const facade = useFacade();
  const showError = useErrorToast();
  return {
    preferences: useAppSelector(selectPreferences),
    updatePreferences: (changes: Partial<Preferences>) =>
      void facade.preferences.updatePreferences(changes).catch(showError),
  };
}
