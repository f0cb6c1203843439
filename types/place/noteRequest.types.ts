import type {
  Excursion,
  UnnotedSummary,
} from "@/types/history/excursion.types";
import type { PlaceId } from "./place.types";
import type { VerdictReason } from "./verdict.types";

/** What the user has chosen to write a note for. */
export type NoteRequest = { placeId: PlaceId } & (
  | { excursions: Excursion[] }
  | { unnoted: UnnotedSummary }
  | { reason: VerdictReason }
);
