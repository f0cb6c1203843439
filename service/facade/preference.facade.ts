import type { AppCore } from "@/service/appCore";
import type { Preferences } from "@/types/common/preferences.types";
import { exposeReadOnly } from "@/utils/async/observable";

export function createPreferenceFacade({ preferences }: AppCore) {
  return {
    current: exposeReadOnly(preferences.current),
    updatePreferences: (changes: Partial<Preferences>) =>
      preferences.updatePreferences(changes),
  };
}
