import { ChoiceList } from "@/components/common/ChoiceList";
import { ScanNotice } from "@/components/sensor/ScanNotice";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useSensorChoices } from "@/hooks/place/useSensorChoices";

interface SensorChoiceCardProps {
  excludedSensorId: number | null;
  deviceId: string;
  onChange(deviceId: string): void;
}

export function SensorChoiceCard({
  excludedSensorId,
  deviceId,
  onChange,
}: SensorChoiceCardProps) {
  const { t } = useLocalization();
  const choices = useSensorChoices(excludedSensorId);
  const title = t("placeChange.newSensor");
  return (
    <AppCard title={title}>
      {choices.length === 0 ? (
        <AppText isMuted>{t("placeChange.noSensors")}</AppText>
      ) : (
        <ChoiceList
          label={title}
          choices={choices}
          value={deviceId}
          onChange={onChange}
        />
      )}
      <ScanNotice />
    </AppCard>
  );
}
