import { DAY_SECONDS } from "@/constants/time";
import { updateNoteFlags } from "@/service/database/places/limitRun.queries";
import { markPlaceChanged } from "@/service/database/places/placeOverview.queries";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { unionSpans, widenSpan } from "@/utils/time/spanSet";

/** Works out which excursions need a note, after targets have come to `spans` or left them. */
export async function refreshNoteFlags(
  sql: SqlConnection,
  state: PlaceState,
  spans: TimeSpan[],
): Promise<void> {
  // Spans that are close together share one statement.
  for (const span of unionSpans(
    spans.map((each) => widenSpan(each, DAY_SECONDS)),
  ))
    await updateNoteFlags(sql, state, span);
  await markPlaceChanged(sql, state.id);
}
