import { AppText } from "@/components/ui/AppText";
import { DelayedButton } from "@/components/ui/DelayedButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { ChannelRow } from "@/hooks/import/useChannelRows";
import type { ImportPreview, ImportTarget } from "@/types/import/import.types";

function findMissingStep({ questions }: ImportPreview, rows: ChannelRow[]) {
  if (questions.length > 0) return "fileImport.answerFirst";
  const lacksPlace =
    rows.some(({ destination }) => destination === undefined) ||
    rows.every(({ destination }) => destination === null);
  return lacksPlace ? "fileImport.choosePlaceFirst" : null;
}

interface StartImportButtonProps {
  preview: ImportPreview;
  rows: ChannelRow[];
  onImport(preview: ImportPreview, targets: ImportTarget[]): void;
}

export function StartImportButton({
  preview,
  rows,
  onImport,
}: StartImportButtonProps) {
  const { t } = useLocalization();
  const missingStep = findMissingStep(preview, rows);
  const targets = rows.flatMap(({ channel, destination }) =>
    destination ? { channelId: channel.id, destination } : [],
  );
  return (
    <>
      {missingStep && (
        <AppText variant="caption" isMuted isCentered>
          {t(missingStep)}
        </AppText>
      )}
      <DelayedButton
        label={t("fileImport.start")}
        isDisabled={missingStep !== null}
        onPress={() => onImport(preview, targets)}
      />
    </>
  );
}
