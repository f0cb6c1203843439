import { DateField } from "@/components/common/DateField";
import { LabeledControl } from "@/components/common/LabeledControl";
import { ScrollScreen } from "@/components/common/Screen";
import { ShareCsvFooter } from "@/components/common/ShareCsvFooter";
import { UnitToggle } from "@/components/common/UnitToggle";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { Column } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextField } from "@/components/ui/TextField";
import { MAX_SITE_NAME_LENGTH } from "@/constants/limits";
import { RANGE_PRESETS } from "@/constants/time";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useExport, type ExportRange } from "@/hooks/export/useExport";
import type { ScreenProps } from "@/types/common/navigation.types";
import type { CsvColumn } from "@/types/export/export.types";

const RANGES: readonly ExportRange[] = [...RANGE_PRESETS, "dates"];
const COLUMNS: readonly CsvColumn[] = ["temperature", "humidity", "battery"];

export function ExportScreen({ route }: ScreenProps<"Export">) {
  const { t, formatter } = useLocalization();
  const form = useExport(route.params.sensorIds);
  const { sensors, dates, columns, recordCount, task } = form;

  return (
    <ScrollScreen
      footer={
        <ShareCsvFooter
          task={task}
          blockingMessage={form.blockingMessage}
          onShare={form.shareCsv}
        />
      }
    >
      <Card
        title={
          sensors.length === 1
            ? sensors[0].name
            : t("common.sensors", { count: sensors.length })
        }
      >
        <RadioGroup
          label={t("range.label")}
          options={RANGES}
          value={form.range}
          getOptionLabel={(range) => t(`range.${range}`)}
          onChange={form.selectRange}
        />
        {form.range === "dates" && (
          <>
            <DateField
              label={t("range.from")}
              value={dates.from}
              onChange={(from) => form.setDates({ ...dates, from })}
            />
            <DateField
              label={t("range.to")}
              value={dates.to}
              onChange={(to) => form.setDates({ ...dates, to })}
            />
          </>
        )}
        <Column gap={2} accessible aria-live="polite">
          <AppText variant="strong">
            {recordCount === undefined
              ? t("common.loading")
              : t("common.records", { count: recordCount })}
          </AppText>
          <AppText variant="caption" isMuted>
            {formatter.formatSpan(form.span)}
          </AppText>
        </Column>
        <UnitToggle
          label={t("common.unit")}
          value={form.unit}
          onChange={form.setUnit}
        />
      </Card>
      <Card title={t("export.csv")}>
        <LabeledControl label={t("export.columns")}>
          <Column gap={0}>
            {COLUMNS.map((column) => (
              <Checkbox
                key={column}
                label={t(`quantity.${column}`)}
                isChecked={columns[column]}
                onChange={(isChecked) =>
                  form.setColumns({ ...columns, [column]: isChecked })
                }
              />
            ))}
          </Column>
        </LabeledControl>
        <SwitchRow
          label={t("export.spreadsheet")}
          hint={t("export.spreadsheetHint")}
          value={form.isForSpreadsheet}
          onChange={form.setIsForSpreadsheet}
        />
      </Card>
      <Card title={t("export.report")}>
        <AppText variant="detail" isMuted>
          {t("export.reportHint")}
        </AppText>
        <TextField
          label={t("export.siteName")}
          value={form.siteName}
          onChangeText={form.setSiteName}
          maxLength={MAX_SITE_NAME_LENGTH}
        />
        <Button
          variant="tinted"
          icon="document-text-outline"
          label={t("export.shareReport")}
          onPress={form.shareReport}
          isDisabled={task.isRunning}
        />
      </Card>
    </ScrollScreen>
  );
}
