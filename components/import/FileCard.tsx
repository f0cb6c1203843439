import { ErrorNotice } from "@/components/common/ErrorNotice";
import { AppCard } from "@/components/ui/AppCard";
import { IconButton } from "@/components/ui/IconButton";
import { RowLabel } from "@/components/ui/RowLabel";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { ErrorInfo } from "@/types/common/error.types";
import { formatFileName } from "@/utils/format/fileNameText";

interface FileCardProps {
  name: string;
  error: ErrorInfo | null;
  isDisabled: boolean;
  onPickFile(): void;
}

export function FileCard({
  name,
  error,
  isDisabled,
  onPickFile,
}: FileCardProps) {
  const { t } = useLocalization();
  return (
    <AppCard>
      <Row gap={12}>
        <RowLabel label={formatFileName(name)} />
        {!error && (
          <IconButton
            icon="folder-open-outline"
            label={t("fileImport.chooseAnother")}
            isDisabled={isDisabled}
            onPress={onPickFile}
          />
        )}
      </Row>
      <ErrorNotice title={t("fileImport.refused")} error={error} />
    </AppCard>
  );
}
