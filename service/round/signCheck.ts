import type { LogbookService } from "@/service/commands/logbook.service";
import type { PlaceCheck } from "@/types/place/check.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { Round, RoundEntry, RoundState } from "@/types/round/round.types";
import { AppError } from "@/utils/async/appError";
import type { RoundStore } from "./RoundStore";

function describeCheck({ place, visit }: RoundEntry): PlaceCheck {
  return { placeId: place.id, figures: visit?.check?.figures ?? null };
}

/** A note that was written just before signing changes no figure on a card. */
function serializeChecks(entries: RoundEntry[]): string {
  return entries
    .map(describeCheck)
    .map(({ placeId, figures }) =>
      JSON.stringify({ placeId, ...figures, unnotedExcursionCount: undefined }),
    )
    .sort()
    .join();
}

/** `checks` are in the order of `entries`. */
function signVisits(
  entries: RoundEntry[],
  checks: LogbookEntry[],
): RoundState["visits"] {
  const visits: RoundState["visits"] = {};
  for (const [index, { place, visit }] of entries.entries()) {
    const { id: entryId, enteredAt: signedAt, initials = "" } = checks[index];
    if (visit)
      visits[place.id] = {
        ...visit,
        signature: { entryId, initials, signedAt },
      };
  }
  return visits;
}

/** Writes a logbook entry for each unsigned place. Rejects with `checkOutdated` unless `shown` is the present state. */
export async function signCheck(
  store: RoundStore,
  logbook: LogbookService,
  shown: Round,
  initials: string,
): Promise<void> {
  const entries = store.getRound(shown.site).unsignedEntries;
  if (
    entries.length === 0 ||
    entries.some(({ status }) => status === "reading") ||
    serializeChecks(entries) !== serializeChecks(shown.unsignedEntries)
  )
    throw new AppError(
      "checkOutdated",
      `The round with startedAt=${shown.startedAt} has changed`,
    );

  const written = await logbook.signChecks(
    entries.map(describeCheck),
    initials,
    (sql, checks) => store.writeVisits(sql, signVisits(entries, checks)),
  );
  store.updateVisits(signVisits(entries, written));
}
