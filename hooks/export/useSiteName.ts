import { useEffect, useEffectEvent, useState } from "react";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";

/** Holds the site name while it is edited, and stores it when the screen closes. */
export function useSiteName() {
  const { preferences, updatePreferences } = useStoredPreferences();
  const [text, setText] = useState(preferences.siteName);
  const name = text.trim();

  function saveName(): void {
    if (name !== preferences.siteName) updatePreferences({ siteName: name });
  }

  const saveLatestName = useEffectEvent(saveName);
  useEffect(() => () => saveLatestName(), []);

  return { text, setText, name, saveName };
}
