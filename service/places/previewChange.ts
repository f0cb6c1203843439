import { previewExcursions } from "@/service/excursions/previewExcursions";
import { compareLogbookStates } from "@/service/logbook/changedSpans";
import { getPlaceState } from "@/service/logbook/logbookState";
import { isStandbyPlace } from "@/service/logbook/placeLabels";
import type { ChangePreview, PlaceChange } from "@/types/place/change.types";
import type { Database } from "@/types/platform/database.types";
import { planChange } from "./draftChange";
import type { PlaceRegistry } from "./PlaceRegistry";

/** Counts the excursions that a change would add and remove, and lists the sensors that it would move. */
export async function previewChange(
  database: Database,
  placeRegistry: PlaceRegistry,
  change: PlaceChange,
): Promise<ChangePreview> {
  const { oldState, newState, relocations } = await database.runRead((sql) =>
    planChange(sql, change),
  );
  const preview: ChangePreview = {
    addedCount: 0,
    removedCount: 0,
    relocations: relocations.map((relocation) => ({
      ...relocation,
      isToStandby: isStandbyPlace(
        getPlaceState(newState, relocation.destinationId),
      ),
    })),
  };
  for (const { after, changedSpans } of compareLogbookStates(
    oldState,
    newState,
  )) {
    if (changedSpans.length === 0) continue;
    await placeRegistry.finishRefresh(after.id);
    const { addedCount, removedCount } = await previewExcursions(
      database,
      after,
      changedSpans,
    );
    preview.addedCount += addedCount;
    preview.removedCount += removedCount;
  }
  return preview;
}
