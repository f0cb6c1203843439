import { valibotResolver } from "@hookform/resolvers/valibot";
import { addYears } from "date-fns/addYears";
import { fromUnixTime } from "date-fns/fromUnixTime";
import { useForm } from "react-hook-form";
import { FormDialog } from "@/components/form/FormDialog";
import { FormOptionalDateField } from "@/components/form/FormOptionalDateField";
import { FormTextField } from "@/components/form/FormTextField";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import type { Calibration } from "@/types/place/place.types";
import { CALIBRATION_SCHEMA } from "@/utils/validation/calibrationForm";

const NUMBER_FIELDS = ["serialNumber", "certificateNumber"] as const;
const MAX_NUMBER_LENGTH = 60;

interface CalibrationDialogProps {
  sensorId: number;
  latest: Calibration | null;
  onClose(): void;
}

export function CalibrationDialog({
  sensorId,
  latest,
  onClose,
}: CalibrationDialogProps) {
  const { t } = useLocalization();
  const { logbook } = useFacade();
  const form = useForm({
    resolver: valibotResolver(CALIBRATION_SCHEMA),
    defaultValues: {
      serialNumber: latest?.serialNumber ?? "",
      certificateNumber: latest?.certificateNumber ?? "",
      calibratedAt: latest?.calibratedAt
        ? fromUnixTime(latest.calibratedAt)
        : null,
      dueAt: latest?.dueAt ? fromUnixTime(latest.dueAt) : null,
    },
  });
  const {
    control,
    formState: { isDirty },
  } = form;

  async function saveCalibration(calibration: Calibration): Promise<void> {
    if (!isDirty) return;
    await logbook.recordCalibration(sensorId, calibration);
    showSuccessToast(t("logbook.saved"));
  }

  return (
    <FormDialog
      title={t("calibration.title")}
      message={t(latest ? "calibration.renewalMessage" : "calibration.message")}
      confirmLabel={t("common.save")}
      form={form}
      onSubmit={saveCalibration}
      onClose={onClose}
    >
      {NUMBER_FIELDS.map((name) => (
        <FormTextField
          key={name}
          label={t(`calibration.${name}`)}
          control={control}
          name={name}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_NUMBER_LENGTH}
        />
      ))}
      <FormOptionalDateField
        switchLabel={t("calibration.calibratedAt")}
        label={t("calibration.calibratedOn")}
        control={control}
        name="calibratedAt"
      />
      <FormOptionalDateField
        switchLabel={t("calibration.dueAt")}
        label={t("calibration.dueOn")}
        control={control}
        name="dueAt"
        allowsFuture
        getInitialDate={() =>
          addYears(form.getValues("calibratedAt") ?? new Date(), 1)
        }
      />
    </FormDialog>
  );
}
