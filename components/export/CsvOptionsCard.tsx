import { useTranslation } from "react-i18next";
import { LabeledControl } from "@/components/common/LabeledControl";
import { AppCard } from "@/components/ui/AppCard";
import { Checkbox } from "@/components/ui/Checkbox";
import { Column } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { ExportForm } from "@/hooks/export/useExport";
import type { CsvColumn } from "@/types/export/export.types";

const COLUMNS: readonly CsvColumn[] = ["temperature", "humidity", "battery"];

interface CsvOptionsCardProps {
  form: ExportForm;
}

export function CsvOptionsCard({ form }: CsvOptionsCardProps) {
  const { t } = useTranslation();
  const { columns, setColumns } = form;
  return (
    <AppCard title={t("export.csv")}>
      <LabeledControl label={t("export.columns")}>
        <Column gap={0}>
          {COLUMNS.map((column) => (
            <Checkbox
              key={column}
              label={t(`quantity.${column}`)}
              isChecked={columns[column]}
              onChange={(isChecked) =>
                setColumns({ ...columns, [column]: isChecked })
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
    </AppCard>
  );
}
