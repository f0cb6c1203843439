import type { LimitRun } from "@/types/history/excursion.types";
import type { NoteSubject } from "@/types/place/note.types";
import type { VerdictReason } from "@/types/place/verdict.types";

function getReasonKind({ type }: VerdictReason): NoteSubject["kind"] {
  return type === "uncertainTime" || type === "noSensor" ? type : "gap";
}

export function describeNoteSubject(
  noted: LimitRun | VerdictReason,
): NoteSubject {
  if ("type" in noted) {
    return {
      kind: getReasonKind(noted),
      from: noted.from,
      to: noted.to,
      limitValue: null,
      peakValue: null,
      summedSeconds: null,
    };
  }
  return {
    kind: noted.kind,
    from: noted.firstAt,
    to: noted.lastAt,
    limitValue: noted.limitValue,
    peakValue: noted.peakValue,
    summedSeconds: noted.runCount > 1 ? noted.durationSeconds : null,
  };
}
