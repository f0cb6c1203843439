import { useEffect, useEffectEvent, useState } from "react";
import { useFacade } from "@/contexts/FacadeContext";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import { useAppSelector } from "@/store/appStore";
import { selectSites } from "@/store/placeSelectors";

/** Holds a site's name while it is edited, and renames the site when the screen closes. */
export function useSiteName(site: string) {
  const { places } = useFacade();
  const showError = useErrorToast();
  const [text, setText] = useState(site);
  // With several sites, typing another's name here would merge the two.
  const isEditable = useAppSelector((state) =>
    selectSites(state).every(({ name }) => name === site),
  );

  async function saveName(): Promise<void> {
    if (text.trim() !== site) await places.renameSite(site, text);
  }

  const saveLatestName = useEffectEvent(() => void saveName().catch(showError));
  useEffect(() => () => saveLatestName(), []);

  return { isEditable, text, setText, saveName };
}
