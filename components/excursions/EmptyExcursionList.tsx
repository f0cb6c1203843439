import { EmptyState } from "@/components/common/EmptyState";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { AppButton } from "@/components/ui/AppButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { ExcursionList } from "@/hooks/excursions/useExcursionList";

interface EmptyExcursionListProps {
  list: ExcursionList;
  refreshProgress: number | null;
}

export function EmptyExcursionList({
  list: { totals, error, isPending, reloadList },
  refreshProgress,
}: EmptyExcursionListProps) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  if (error) return <ErrorNotice error={error} onRetry={reloadList} />;
  if (refreshProgress !== null)
    return (
      <ProgressBar
        label={t("excursions.refreshing")}
        fraction={refreshProgress}
      />
    );
  if (isPending || !totals) return <SkeletonCard />;

  const cause = totals.excursionCount > 0 ? "allNoted" : "none";
  return (
    <EmptyState
      icon="document-text-outline"
      title={t(`excursions.${cause}.title`)}
      message={t(`excursions.${cause}.message`)}
    >
      <AppButton label={t("common.done")} onPress={navigation.goBack} />
    </EmptyState>
  );
}
