import { Notice } from "@/components/common/Notice";
import { ListScreen } from "@/components/common/Screen";
import { ImportedPlaceCard } from "@/components/import/ImportedPlaceCard";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { ImportOutcome } from "@/types/import/import.types";
import { formatFileName } from "@/utils/format/fileNameText";

interface ImportResultProps {
  outcome: ImportOutcome;
  onPickFile(): void;
}

export function ImportResult({
  outcome: { fileName, places },
  onPickFile,
}: ImportResultProps) {
  const { t } = useLocalization();
  return (
    <ListScreen
      data={places}
      keyExtractor={({ placeId }) => placeId}
      renderItem={({ item }) => <ImportedPlaceCard {...item} />}
      ListHeaderComponent={
        places.some(({ addedRecordCount }) => addedRecordCount > 0) ? (
          <Notice
            tone="good"
            title={t("fileImport.imported")}
            message={formatFileName(fileName)}
          />
        ) : (
          <Notice
            tone="warning"
            title={t("fileImport.nothingNew")}
            message={`${formatFileName(fileName)}\n${t("fileImport.replaceHint")}`}
          />
        )
      }
      footer={
        <AppButton
          variant="outlined"
          label={t("fileImport.importAnother")}
          onPress={onPickFile}
        />
      }
    />
  );
}
