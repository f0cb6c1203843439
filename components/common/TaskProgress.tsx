import { AppButton } from "@/components/ui/AppButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";

interface TaskProgressProps {
  label: string;
  fraction: number | null;
  isCancelDisabled?: boolean;
  onCancel(): void;
}

export function TaskProgress({
  label,
  fraction,
  isCancelDisabled,
  onCancel,
}: TaskProgressProps) {
  const { t } = useLocalization();
  return (
    <Column gap={12}>
      <ProgressBar label={label} fraction={fraction} />
      <AppButton
        variant="outlined"
        label={t("common.cancel")}
        onPress={onCancel}
        isDisabled={isCancelDisabled}
      />
    </Column>
  );
}
