import { DelayedButton } from "@/components/ui/DelayedButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";

interface TaskProgressProps {
  label: string;
  fraction: number | null;
  onCancel(): void;
}

export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps) {
  const { t } = useLocalization();
  return (
    <Column gap={12}>
      <ProgressBar label={label} fraction={fraction} />
      <DelayedButton
        variant="outlined"
        label={t("common.cancel")}
        onPress={onCancel}
      />
    </Column>
  );
}
