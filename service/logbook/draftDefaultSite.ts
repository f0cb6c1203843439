import type { EntryDraft } from "@/types/place/logbook.types";
import type { PlaceId } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { readLogbookState } from "./logbookStore";

/** Puts a new place into the default site. It is an entry, so that another phone's default cannot claim the place. */
export async function draftDefaultSite(
  sql: SqlConnection,
  placeId: PlaceId,
): Promise<EntryDraft[]> {
  const { defaultSite: site } = await readLogbookState(sql);
  if (site === "") return [];
  return [{ type: "site", placeId, site, isDefault: true, isInherited: true }];
}
