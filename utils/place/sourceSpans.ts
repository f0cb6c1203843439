import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceState } from "@/types/place/placeState.types";

/** Lists when each sensor was in the place, and the span of each file that is not withdrawn. */
export function listSourceSpans({
  placements,
  activeEntries,
}: PlaceState): (TimeSpan & { sensorId: number })[] {
  return [
    ...placements,
    ...activeEntries.filter((entry) => entry.type === "import"),
  ];
}
