import type { Line } from "@/service/report/html/blocks";
import type { Localization } from "@/types/common/localization.types";
import type { ReportContext } from "@/types/export/report.types";
import type { LogbookEntry } from "@/types/place/logbook.types";

type NoteDescriber = (notes: LogbookEntry<"note">[]) => Line[];

export interface NoteContext extends ReportContext {
  /** Shared by a place's tables, so that each number names one note. */
  describeNotes: NoteDescriber;
}

/** One note can cover hundreds of rows, so the first prints its text and the others its number. */
export function createNoteDescriber({
  t,
  formatter,
}: Localization): NoteDescriber {
  const numbersById = new Map<string, number>();
  return (notes) =>
    notes.flatMap(({ id, text, initials, enteredAt }): Line[] => {
      const number = numbersById.get(id);
      if (number) return [t("report.sameNote", { number })];
      const signature = [initials, formatter.formatDateTime(enteredAt)]
        .filter(Boolean)
        .join(", ");
      numbersById.set(id, numbersById.size + 1);
      return [
        `[${numbersById.size}] ${text}`,
        { text: signature, tone: "muted" },
      ];
    });
}
