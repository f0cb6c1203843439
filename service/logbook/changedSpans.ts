import { group, union } from "d3-array";
import type { TimeSpan } from "@/types/history/record.types";
import type { LogbookState, PlaceState } from "@/types/place/placeState.types";
import { subtractSpans, unionSpans } from "@/utils/time/spanSet";
import { filterEntries } from "./entryOrder";
import { getPlaceState } from "./logbookState";

/** Returns a span set for each fact that excursions depend on. */
function groupSpansByFact(place: PlaceState): Map<string, TimeSpan[]> {
  const facts = [
    ...place.placements.map((span) => ({
      ...span,
      fact: `sensor ${span.sensorId}`,
    })),
    ...filterEntries(place.activeEntries, "import").map((span) => ({
      ...span,
      fact: `import ${span.id}`,
    })),
    ...place.limitPeriods.map((span) => ({
      ...span,
      fact: `${span.kind} ${span.value} ${span.delaySeconds}`,
    })),
    ...place.notInUseSpans.map((span) => ({ ...span, fact: "not in use" })),
  ];
  return group(facts, ({ fact }) => fact);
}

function findChangedSpans(before: PlaceState, after: PlaceState): TimeSpan[] {
  const oldFacts = groupSpansByFact(before);
  const newFacts = groupSpansByFact(after);
  return unionSpans(
    [...union(oldFacts.keys(), newFacts.keys())].flatMap((fact) => {
      const oldSpans = oldFacts.get(fact) ?? [];
      const newSpans = newFacts.get(fact) ?? [];
      return [
        ...subtractSpans(oldSpans, newSpans),
        ...subtractSpans(newSpans, oldSpans),
      ];
    }),
  );
}

/** Pairs each place's two states with the spans in which its records are read or judged differently. */
export function compareLogbookStates(
  oldState: LogbookState,
  newState: LogbookState,
) {
  return [...union(oldState.places.keys(), newState.places.keys())].map(
    (placeId) => {
      const before = getPlaceState(oldState, placeId);
      const after = getPlaceState(newState, placeId);
      return { before, after, changedSpans: findChangedSpans(before, after) };
    },
  );
}
