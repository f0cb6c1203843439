import { useEffect, useEffectEvent, useState } from "react";
import { usePreferences } from "@/hooks/common/usePreferences";

/** Holds the site name while it is edited, and stores it when the screen closes. */
export function useSiteName() {
  const { preferences, updatePreferences } = usePreferences();
  const [text, setText] = useState(preferences.siteName);
  const name = text.trim();

  function saveName(): void {
    if (name !== preferences.siteName) updatePreferences({ siteName: name });
  }

  const saveLatestName = useEffectEvent(saveName);
  useEffect(() => () => saveLatestName(), []);

  return { text, setText, name, saveName };
}
