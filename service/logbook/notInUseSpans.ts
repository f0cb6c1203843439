import { min } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import type { TimeSpan } from "@/types/history/record.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import { compareEntries, filterEntries } from "./entryOrder";

/**
 * An open span ends with the next return to use. If two phones each entered one, the earlier date applies.
 * A return that is dated before the span belongs to another, unless a wrong clock put the span ahead of its entry.
 */
export function getNotInUseSpan(
  entry: LogbookEntry<"notInUse">,
  activeEntries: LogbookEntry[],
): TimeSpan {
  const returns = filterEntries(activeEntries, "backInUse")
    .filter((other) => compareEntries(other, entry) > 0)
    .filter(
      ({ from, enteredAt }, index) =>
        from >= entry.from || (index === 0 && enteredAt < entry.from),
    );
  return {
    from: entry.from,
    to: entry.to ?? min(returns, ({ from }) => from - 1) ?? ALL_TIME.to,
  };
}
