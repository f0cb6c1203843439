import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";

interface DamagedFileCardProps {
  onDelete(): void;
}

export function DamagedFileCard({ onDelete }: DamagedFileCardProps) {
  const { t } = useLocalization();
  return (
    <AppCard title={t("damagedFile.title")}>
      <AppText variant="detail" isMuted>
        {t("damagedFile.hint")}
      </AppText>
      <AppButton
        variant="outlined"
        label={t("damagedFile.delete")}
        onPress={onDelete}
      />
    </AppCard>
  );
}
