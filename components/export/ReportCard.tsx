import { useTranslation } from "react-i18next";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { FocusRegion } from "@/components/ui/FocusRegion";
import { TextField } from "@/components/ui/TextField";
import { MAX_SITE_NAME_LENGTH } from "@/constants/limits";
import type { ExportForm } from "@/hooks/export/useExport";

interface ReportCardProps {
  form: ExportForm;
}

export function ReportCard({ form }: ReportCardProps) {
  const { t } = useTranslation();
  return (
    <AppCard title={t("export.report")}>
      <AppText variant="detail" isMuted>
        {t("export.reportHint")}
      </AppText>
      <FocusRegion gap={12}>
        <TextField
          label={t("export.siteName")}
          value={form.site.text}
          onChangeText={form.site.setText}
          maxLength={MAX_SITE_NAME_LENGTH}
        />
        <AppButton
          variant="tinted"
          icon="document-text-outline"
          label={t("export.shareReport")}
          onPress={form.shareReport}
          isDisabled={form.task.isRunning || form.isSpanReversed}
        />
      </FocusRegion>
    </AppCard>
  );
}
