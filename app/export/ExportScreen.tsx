import { ScrollScreen } from "@/components/common/Screen";
import { CsvOptionsCard } from "@/components/export/CsvOptionsCard";
import { RangeCard } from "@/components/export/RangeCard";
import { ReportCard } from "@/components/export/ReportCard";
import { ShareCsvFooter } from "@/components/export/ShareCsvFooter";
import { useExport } from "@/hooks/export/useExport";
import type { ScreenProps } from "@/types/common/navigation.types";

export function ExportScreen({ route }: ScreenProps<"Export">) {
  const form = useExport(route.params.placeIds);
  return (
    <ScrollScreen
      footerError={form.task.error}
      footer={
        <ShareCsvFooter
          task={form.task}
          blockingMessage={form.blockingMessage}
          onShare={form.shareCsv}
        />
      }
    >
      <RangeCard form={form} />
      <CsvOptionsCard form={form} />
      <ReportCard form={form} />
    </ScrollScreen>
  );
}
