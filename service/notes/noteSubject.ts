import type { LimitRun } from "@/types/history/excursion.types";
import type { NoteSubject } from "@/types/place/note.types";
import type { VerdictReason } from "@/types/place/verdict.types";

export function describeNoteSubject(
  noted: LimitRun | VerdictReason,
): NoteSubject {
  if ("type" in noted) {
    const kind = "doubt" in noted ? "uncertainTime" : "gap";
    return {
      kind,
      from: noted.from,
      to: noted.to,
      limitValue: null,
      summedSeconds: null,
    };
  }
  return {
    kind: noted.kind,
    from: noted.firstAt,
    to: noted.lastAt,
    limitValue: noted.limitValue,
    summedSeconds: noted.runCount > 1 ? noted.durationSeconds : null,
  };
}
