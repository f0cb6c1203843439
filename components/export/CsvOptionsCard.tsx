import { memo } from "react";
import { LabeledControl } from "@/components/common/LabeledControl";
import { AppCard } from "@/components/ui/AppCard";
import { Checkbox } from "@/components/ui/Checkbox";
import { Column } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";
import type { CsvColumn, CsvFormat } from "@/types/export/export.types";

const COLUMNS: readonly CsvColumn[] = ["temperature", "humidity", "battery"];

interface CsvOptionsCardProps {
  columns: CsvFormat["columns"];
  onColumnsChange(columns: CsvFormat["columns"]): void;
}

export const CsvOptionsCard = memo(function CsvOptionsCard({
  columns,
  onColumnsChange,
}: CsvOptionsCardProps) {
  const { t } = useLocalization();
  const { preferences, updatePreferences } = useStoredPreferences();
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
                onColumnsChange({ ...columns, [column]: isChecked })
              }
            />
          ))}
        </Column>
      </LabeledControl>
      <SwitchRow
        label={t("export.spreadsheet")}
        hint={t("export.spreadsheetHint")}
        value={preferences.isCsvForSpreadsheet}
        onChange={(isCsvForSpreadsheet) =>
          updatePreferences({ isCsvForSpreadsheet })
        }
      />
    </AppCard>
  );
});
