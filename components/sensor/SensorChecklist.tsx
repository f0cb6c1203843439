import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppCard } from "@/components/ui/AppCard";
import { Checkbox } from "@/components/ui/Checkbox";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import type { Selection } from "@/hooks/common/useSelection";

type ItemId = string | number;

interface ChecklistItem<Id> {
  id: Id;
  name: string;
  hint: string;
}

interface ChecklistRowProps extends ChecklistItem<ItemId> {
  isChecked: boolean;
  onToggle(id: ItemId): void;
}

const ChecklistRow = memo(function ChecklistRow({
  id,
  name,
  hint,
  isChecked,
  onToggle,
}: ChecklistRowProps) {
  return (
    <Checkbox
      label={name}
      hint={hint}
      isChecked={isChecked}
      onChange={() => onToggle(id)}
    />
  );
});

interface SensorChecklistProps<Id> {
  items: ChecklistItem<Id>[];
  selection: Selection<Id>;
}

export function SensorChecklist<Id extends ItemId>({
  items,
  selection,
}: SensorChecklistProps<Id>) {
  const { t } = useLocalization();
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
      {items.map((item) => (
        <ChecklistRow
          key={item.id}
          {...item}
          isChecked={selection.isSelected(item.id)}
          onToggle={selection.toggleId}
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
