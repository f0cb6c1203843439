import { useEffect, useEffectEvent, useState } from "react";
import { useFacade } from "@/contexts/FacadeContext";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import { useAppSelector } from "@/store/appStore";
import { selectSites } from "@/store/placeSelectors";
import {
  normalizeName,
  VISIBLE_CHARACTER_PATTERN,
} from "@/utils/validation/textValidation";

/** Holds a site's name while it is edited, and renames the site when the screen closes. */
export function useSiteName(site: string) {
  const { places } = useFacade();
  const showError = useErrorToast();
  // Null until it is edited, so that a name that changes meanwhile is not changed back.
  const [draft, setDraft] = useState<string | null>(null);
  // With several sites, typing another's name here would merge the two.
  const isEditable = useAppSelector((state) =>
    selectSites(state).every(({ name }) => name === site),
  );

  async function saveName(): Promise<void> {
    if (draft === null || !isEditable) return;
    const name = VISIBLE_CHARACTER_PATTERN.test(draft)
      ? normalizeName(draft)
      : "";
    if (name !== site) await places.renameSite(site, name);
  }

  const saveLatestName = useEffectEvent(() => void saveName().catch(showError));
  useEffect(() => () => saveLatestName(), []);

  return { isEditable, text: draft ?? site, setText: setDraft, saveName };
}
