import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import {
  EXCURSION_ORDERS,
  type ExcursionList,
} from "@/hooks/excursions/useExcursionList";
import type { TimeSpan } from "@/types/history/record.types";
import { describeShortRuns } from "@/utils/format/verdictText";

interface ExcursionFiltersProps {
  placeName: string;
  /** Absent for the whole history. */
  span?: TimeSpan;
  list: ExcursionList;
}

export function ExcursionFilters({
  placeName,
  span,
  list: { filter, totals, changeFilter },
}: ExcursionFiltersProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const shortRuns = describeShortRuns(totals ?? null, localization);

  function getFilterLabel(isUnnotedOnly: boolean): string {
    const label = t(
      isUnnotedOnly ? "excursions.filter.unnoted" : "excursions.filter.all",
    );
    const count = isUnnotedOnly ? totals?.unnotedCount : totals?.excursionCount;
    return count === undefined
      ? label
      : `${label} (${formatter.formatCount(count)})`;
  }

  return (
    <Column gap={12}>
      <Column gap={2}>
        <Heading level={2}>{placeName}</Heading>
        {span && (
          <AppText variant="caption" isMuted>
            {formatter.formatSpan(span)}
          </AppText>
        )}
      </Column>
      <RadioGroup
        label={t("excursions.filter.label")}
        options={[true, false]}
        value={filter.isUnnotedOnly}
        getOptionLabel={getFilterLabel}
        onChange={(isUnnotedOnly) => changeFilter({ isUnnotedOnly })}
      />
      <RadioGroup
        appearance="chips"
        label={t("excursions.order.label")}
        options={EXCURSION_ORDERS}
        value={filter.order}
        getOptionLabel={(order) => t(`excursions.order.${order}`)}
        onChange={(order) => changeFilter({ order })}
      />
      {shortRuns !== null && (
        <AppText variant="detail" isMuted>
          {shortRuns}
        </AppText>
      )}
    </Column>
  );
}
