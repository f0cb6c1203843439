import { Notice } from "@/components/common/Notice";
import { PasswordField } from "@/components/common/PasswordField";
import { ScrollScreen } from "@/components/common/Screen";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { LimitFormCards } from "@/components/limits/LimitFormCards";
import { SensorChecklist } from "@/components/sensor/SensorChecklist";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { ErrorText } from "@/components/ui/ErrorText";
import {
  FixedUnitProvider,
  useLocalization,
} from "@/contexts/LocalizationContext";
import {
  useBulkLimits,
  type BulkLimitsForm,
} from "@/hooks/limits/useBulkLimits";
import type { ScreenProps } from "@/types/common/navigation.types";
import { describePlaceLimits } from "@/utils/format/limitText";
import { LimitResults } from "./LimitResults";

interface LimitEntryProps {
  form: BulkLimitsForm;
}

function LimitEntry({ form }: LimitEntryProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { sensors, selection, formErrorKey } = form;
  return (
    <ScrollScreen
      footer={
        <>
          {formErrorKey && <ErrorText message={t(formErrorKey)} isInFooter />}
          <AppButton label={t("bulkLimits.apply")} onPress={form.applyLimits} />
        </>
      }
    >
      <Notice tone="info" message={t("bulkLimits.hint")} />
      <LimitFormCards form={form.limitForm} />
      <SensorChecklist
        items={sensors.map(({ id, name, place }) => ({
          id,
          name,
          hint: describePlaceLimits(place, localization),
        }))}
        selection={selection}
      />
      <AppCard>
        <PasswordField
          value={form.password}
          onChangeText={form.setPassword}
          hint={t("bulkLimits.passwordHint")}
        />
      </AppCard>
    </ScrollScreen>
  );
}

interface BulkLimitsContentProps {
  site: string;
}

function BulkLimitsContent({ site }: BulkLimitsContentProps) {
  const form = useBulkLimits(site);
  return (
    <>
      {form.results ? (
        <LimitResults form={form} results={form.results} />
      ) : (
        <LimitEntry form={form} />
      )}
      <UnsavedChangesDialog guard={form.leaveGuard} />
    </>
  );
}

export function BulkLimitsScreen({ route }: ScreenProps<"BulkLimits">) {
  return (
    <FixedUnitProvider>
      <BulkLimitsContent site={route.params.site} />
    </FixedUnitProvider>
  );
}
