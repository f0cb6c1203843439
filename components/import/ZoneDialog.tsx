import { valibotResolver } from "@hookform/resolvers/valibot";
import type { ParseKeys } from "i18next";
import { useForm } from "react-hook-form";
import * as v from "valibot";
import { FormDialog } from "@/components/form/FormDialog";
import { FormTextField } from "@/components/form/FormTextField";
import { useLocalization } from "@/contexts/LocalizationContext";
import { parseZoneText } from "@/service/facade/import.facade";
import type { LogTimeZone } from "@/types/import/logFile.types";

const ZONE_SCHEMA = v.object({
  zone: v.pipe(
    v.string(),
    v.transform(parseZoneText),
    v.custom<LogTimeZone>(
      (zone) => zone !== null,
      "fileImport.unknownZone" satisfies ParseKeys,
    ),
  ),
});

interface ZoneDialogProps {
  onChoose(zone: LogTimeZone): void;
  onClose(): void;
}

export function ZoneDialog({ onChoose, onClose }: ZoneDialogProps) {
  const { t } = useLocalization();
  const form = useForm({
    resolver: valibotResolver(ZONE_SCHEMA),
    defaultValues: { zone: "" },
  });
  return (
    <FormDialog
      form={form}
      title={t("fileImport.timeZone")}
      message={t("fileImport.zoneHint")}
      confirmLabel={t("common.done")}
      onSubmit={async ({ zone }) => onChoose(zone)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="zone"
        label={t("fileImport.zoneField")}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
