import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppCard } from "@/components/ui/AppCard";
import { Checkbox } from "@/components/ui/Checkbox";
import { createStyleHook } from "@/contexts/PaletteContext";
import type { Selection } from "@/hooks/common/useSelection";

interface SensorChecklistProps<Id> {
  items: { id: Id; name: string; hint: string }[];
  selection: Selection<Id>;
}

export function SensorChecklist<Id extends string | number>({
  items,
  selection,
}: SensorChecklistProps<Id>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <AppCard>
      <Checkbox
        label={t("common.selectAll")}
        hint={t("round.progress", {
          done: selection.selectedIds.length,
          total: items.length,
        })}
        isChecked={selection.isAllSelected}
        onChange={selection.setAllSelected}
      />
      <View style={styles.divider} />
      {items.map(({ id, name, hint }) => (
        <Checkbox
          key={id}
          label={name}
          hint={hint}
          isChecked={selection.isSelected(id)}
          onChange={() => selection.toggleId(id)}
        />
      ))}
    </AppCard>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: palette.separator },
  }),
);
