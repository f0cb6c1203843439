import { bisectLeft, group } from "d3-array";
import { readNotes } from "@/service/database/note.queries";
import type {
  AnnotatedExcursion,
  Excursion,
} from "@/types/history/excursion.types";
import type { SqlConnection } from "@/types/platform/database.types";

/** Matches notes by overlap, so that a note survives when its excursion grows or joins another. */
export async function attachNotes(
  sql: SqlConnection,
  sensorId: number,
  excursions: Excursion[],
): Promise<AnnotatedExcursion[]> {
  const annotated: AnnotatedExcursion[] = excursions.map((excursion) => ({
    ...excursion,
    notes: [],
  }));
  for (const [kind, ofKind] of group(
    annotated,
    (excursion) => excursion.kind,
  )) {
    ofKind.sort((first, second) => first.firstAt - second.firstAt);
    const lastTimes = ofKind.map((excursion) => excursion.lastAt);
    const notes = await readNotes(sql, sensorId, {
      from: ofKind[0].firstAt,
      to: lastTimes[lastTimes.length - 1],
    });
    for (const note of notes.filter((candidate) => candidate.kind === kind)) {
      let index = bisectLeft(lastTimes, note.firstAt);
      while (index < ofKind.length && ofKind[index].firstAt <= note.lastAt)
        ofKind[index++].notes.push(note);
    }
  }
  return annotated;
}
