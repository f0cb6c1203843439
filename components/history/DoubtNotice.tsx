import { Notice } from "@/components/common/Notice";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { DoubtfulSpan } from "@/types/history/evidence.types";
import { summarizeDoubts } from "@/utils/format/doubtText";

interface DoubtNoticeProps {
  uncertainSpans: DoubtfulSpan[];
  setAsideSpans?: DoubtfulSpan[];
}

/** Renders nothing when no time is in doubt. */
export function DoubtNotice({
  uncertainSpans,
  setAsideSpans = [],
}: DoubtNoticeProps) {
  const lines = summarizeDoubts(
    { uncertainSpans, setAsideSpans },
    useLocalization(),
  );
  return (
    lines.length > 0 && <Notice tone="warning" message={lines.join("\n")} />
  );
}
