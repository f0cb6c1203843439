import { min } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import type { TimeSpan } from "@/types/history/record.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import { compareEntries, filterEntries } from "./entryOrder";

/** An open span ends with the next return to use. If two phones each entered one, the earlier date applies. */
export function getNotInUseSpan(
  entry: LogbookEntry<"notInUse">,
  activeEntries: LogbookEntry[],
): TimeSpan {
  const returns = filterEntries(activeEntries, "backInUse")
    .filter((other) => compareEntries(other, entry) > 0)
    .filter(({ from }, index) => index === 0 || from >= entry.from);
  return {
    from: entry.from,
    to: entry.to ?? min(returns, ({ from }) => from - 1) ?? ALL_TIME.to,
  };
}
