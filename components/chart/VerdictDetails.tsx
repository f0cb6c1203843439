import { memo, useState } from "react";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { Localization } from "@/types/common/localization.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { NoteRequest } from "@/types/place/noteRequest.types";
import type { PlaceId } from "@/types/place/place.types";
import type { Verdict } from "@/types/place/verdict.types";
import {
  describeJudged,
  describeShortRuns,
  describeSpotExceedances,
  describeTimeNotInUse,
  describeUnjudged,
} from "@/utils/format/verdictText";
import { ReasonRow } from "./ReasonRow";

const INITIAL_REASON_COUNT = 2;
const PAGE_REASON_COUNT = 10;

function listVerdictLines(
  verdict: Verdict,
  { statistics, notInUseSpans }: HistoryView,
  localization: Localization,
): string[] {
  const count = verdict.excursionTotals?.excursionCount ?? 0;
  return [
    count > 0 && localization.t("excursions.count", { count }),
    verdict.status !== "none" && describeJudged(verdict, localization),
    ...describeUnjudged(verdict, statistics, localization),
    ...describeSpotExceedances(verdict, localization),
    describeShortRuns(verdict.excursionTotals, localization),
    describeTimeNotInUse(notInUseSpans, localization),
  ].filter((line) => typeof line === "string");
}

interface VerdictDetailsProps {
  placeId: PlaceId;
  verdict: Verdict;
  view: HistoryView;
  onAddNote(request: NoteRequest): void;
}

/** Says what was judged, and lists the time that could not be. */
export const VerdictDetails = memo(function VerdictDetails({
  placeId,
  verdict,
  view,
  onAddNote,
}: VerdictDetailsProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const navigation = useAppNavigation();
  const [reasonCount, setReasonCount] = useState(INITIAL_REASON_COUNT);
  const { reasons } = verdict;
  return (
    <>
      <AppText variant="caption" isMuted>
        {t("chart.verdictSpan", { span: formatter.formatSpan(verdict.span) })}
      </AppText>
      {listVerdictLines(verdict, view, localization).map((line, index) => (
        <AppText key={index} variant="detail">
          {line}
        </AppText>
      ))}
      {verdict.noVerdictCause === "noLimits" && (
        <AppButton
          variant="tinted"
          label={t("chart.setLimits")}
          onPress={() => navigation.navigate("PlaceLimits", { placeId })}
        />
      )}
      {reasons.length > 0 && (
        <AppText variant="strongLabel">
          {t("report.unknown.title", { total: reasons.length })}
        </AppText>
      )}
      {reasons.slice(0, reasonCount).map((reason, index) => (
        <ReasonRow
          key={index}
          reason={reason}
          onAddNote={() => onAddNote({ placeId, reason })}
        />
      ))}
      {reasons.length > reasonCount && (
        <AppButton
          variant="text"
          label={t("common.showMore")}
          onPress={() => setReasonCount(reasonCount + PAGE_REASON_COUNT)}
        />
      )}
    </>
  );
});
