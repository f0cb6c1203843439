import type { PlaceChange } from "@/types/place/change.types";

/** True for backdating, a span not in use, a move, a review and a withdrawal. */
export function requiresReason(change: PlaceChange): boolean {
  return change.type === "limits"
    ? change.from !== undefined
    : change.type !== "backInUse";
}
