import { Notice } from "@/components/common/Notice";
import { ScrollScreen } from "@/components/common/Screen";
import { CsvOptionsCard } from "@/components/export/CsvOptionsCard";
import { PartialLogNotice } from "@/components/export/PartialLogNotice";
import { RangeCard } from "@/components/export/RangeCard";
import { ReportCard } from "@/components/export/ReportCard";
import { ShareCsvFooter } from "@/components/export/ShareCsvFooter";
import { MissingPlaceScreen } from "@/components/place/MissingPlaceScreen";
import { UnfinishedRestoreNotice } from "@/components/settings/UnfinishedRestoreNotice";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useExport } from "@/hooks/export/useExport";
import type { ScreenProps } from "@/types/common/navigation.types";

export function ExportScreen({ route }: ScreenProps<"Export">) {
  const { t } = useLocalization();
  const { placeIds, chartSpan } = route.params;
  const isFromCompare = placeIds.length > 1 && chartSpan !== undefined;
  const form = useExport(placeIds, isFromCompare);
  const { places, site, task } = form;
  if (places.length === 0) return <MissingPlaceScreen />;
  return (
    <ScrollScreen
      footerError={task.error}
      footer={
        <ShareCsvFooter
          task={task}
          blockingMessage={form.csvProblem}
          onShare={form.shareCsv}
        >
          <AppButton
            variant="tinted"
            icon="document-text-outline"
            label={t("export.shareReport")}
            onPress={form.shareReport}
            isDisabled={form.range.isReversed}
            isFlexible
          />
        </ShareCsvFooter>
      }
    >
      <UnfinishedRestoreNotice />
      <PartialLogNotice sourceSpans={form.sourceSpans} />
      <RangeCard
        places={places}
        range={form.range}
        chartSpan={chartSpan}
        recordCount={form.recordCount}
        countError={form.countError}
        onRecount={form.recountRecords}
        unit={form.unit}
        onUnitChange={form.setUnit}
      />
      {form.hasDoubt && (
        <Notice
          tone="warning"
          title={t("doubt.legend")}
          message={t("export.doubtMessage")}
        />
      )}
      <CsvOptionsCard
        columns={form.columns}
        onColumnsChange={form.setColumns}
      />
      <ReportCard
        placeCount={places.length}
        siteName={site.isEditable ? site.text : null}
        onSiteNameChange={site.setText}
        includesComparison={form.includesComparison}
        onComparisonChange={form.setIncludesComparison}
      />
    </ScrollScreen>
  );
}
