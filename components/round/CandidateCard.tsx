import { memo, useDeferredValue } from "react";
import type { Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { FormTextField } from "@/components/form/FormTextField";
import { LiveTemperature } from "@/components/sensor/LiveTemperature";
import { AppCard } from "@/components/ui/AppCard";
import { Checkbox } from "@/components/ui/Checkbox";
import { LinkRow } from "@/components/ui/LinkRow";
import { Row } from "@/components/ui/Stack";
import { NO_LIMITS, PHONE_NAME_RULE } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Candidate } from "@/store/candidateSelectors";
import { describePlaceLimits } from "@/utils/format/limitText";
import { hasSiteHistory } from "@/utils/place/sites";
import {
  getNameKey,
  type AddSensorsValues,
} from "@/utils/validation/addSensorsForm";
import type { LimitPreset } from "@/utils/validation/limitForm";
import { CredentialFields } from "./CredentialFields";

interface CandidateCardProps {
  candidate: Candidate;
  label: string;
  isSelected: boolean;
  showsPassword: boolean;
  preset: LimitPreset | undefined;
  control: Control<AddSensorsValues>;
  onToggle(deviceId: string): void;
  onChoosePreset(candidate: Candidate): void;
}

export const CandidateCard = memo(function CandidateCard({
  candidate,
  label,
  isSelected,
  showsPassword,
  preset,
  control,
  onToggle,
  onChoosePreset,
}: CandidateCardProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { deviceId, modelLabel, place, hasUnreadLimits } = candidate;
  const limits = { ...NO_LIMITS, ...place?.limits, ...preset };
  // The tick appears at once, however many rows Select all has to expand.
  const isExpanded = useDeferredValue(isSelected);
  const hasPasswordField = useDeferredValue(showsPassword);
  const ownSite = place && hasSiteHistory(place) ? place.site : "";
  return (
    <AppCard>
      <Row isWrapping>
        <View style={styles.checkbox}>
          <Checkbox
            label={label}
            hint={ownSite ? `${modelLabel} · ${ownSite}` : modelLabel}
            isChecked={isSelected}
            onChange={() => onToggle(deviceId)}
          />
        </View>
        <LiveTemperature deviceId={deviceId} variant="readingSmall" />
      </Row>
      {isExpanded && (
        <>
          <FormTextField
            label={t("details.name")}
            placeholder={t("addSensors.optional")}
            control={control}
            name={`names.${getNameKey(deviceId)}`}
            errorValues={PHONE_NAME_RULE}
          />
          <LinkRow
            icon="bell-outline"
            tone="info"
            label={
              preset
                ? t(`limits.preset.${preset.id}`)
                : t("addSensors.choosePreset")
            }
            value={describePlaceLimits(
              { limits, hasUnreadLimits },
              localization,
            )}
            onPress={() => onChoosePreset(candidate)}
          />
        </>
      )}
      {hasPasswordField && (
        <CredentialFields
          control={control}
          hint={t("addSensors.passwordHint")}
        />
      )}
    </AppCard>
  );
});

const styles = StyleSheet.create({ checkbox: { flexGrow: 1, flexBasis: 170 } });
