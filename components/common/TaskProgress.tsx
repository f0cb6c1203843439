import { useTranslation } from "react-i18next";
import { AppButton } from "@/components/ui/AppButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Column } from "@/components/ui/Stack";

interface TaskProgressProps {
  label: string;
  fraction: number | null;
  onCancel(): void;
}

export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps) {
  const { t } = useTranslation();
  return (
    <Column gap={12}>
      <ProgressBar label={label} fraction={fraction} />
      <AppButton
        variant="outlined"
        label={t("common.cancel")}
        onPress={onCancel}
      />
    </Column>
  );
}
