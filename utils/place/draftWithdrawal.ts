import type { EntryDraft } from "@/types/place/logbook.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";

/** Withdraws an entry. For one that is withdrawn, it withdraws the latest withdrawal that still counts. */
export function draftWithdrawal({
  entry,
  withdrawals,
}: LogbookItem): EntryDraft<"withdrawal"> {
  const activeWithdrawal = withdrawals.findLast(
    ({ id, entryId }) =>
      entryId === entry.id &&
      !withdrawals.some((later) => later.entryId === id),
  );
  return {
    type: "withdrawal",
    placeId: entry.placeId,
    entryId: (activeWithdrawal ?? entry).id,
  };
}
