import { memo } from "react";
import { View } from "react-native";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { MeasurementIcon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Stack";
import { QUANTITIES } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useSensorCard } from "@/hooks/sensor/useSensorCard";
import { abbreviateDeviceId } from "@/utils/place/distinctNames";
import { getReadingDecimalCount } from "@/utils/sensor/readingPrecision";
import { BatteryIndicator, describeBattery } from "./BatteryIndicator";
import { ReadingAgeText } from "./ReadingAgeText";
import { ReadingPair } from "./ReadingPair";
import { SensorHeading } from "./SensorHeading";

const STATUS_ICONS = {
  alarmActive: { icon: "bell-ring", tone: "alarm" },
  lowBattery: { icon: "flash-alert", tone: "warning" },
  weakSignal: { icon: "signal-cellular-1", tone: "warning" },
} as const;

/** A download goes on, and can fail, after the user has returned to the list. */
const DOWNLOAD_CAPTIONS = {
  running: { key: "download.running", tone: "info" },
  failed: { key: "round.unfinished", tone: "warning" },
  cancelled: { key: "round.unfinished", tone: "warning" },
  done: null,
} as const;

interface NearbySensorCardProps {
  deviceId: string;
}

export const NearbySensorCard = memo(function NearbySensorCard({
  deviceId,
}: NearbySensorCardProps) {
  const { t, formatter } = useLocalization();
  const { tones } = usePalette();
  const navigation = useAppNavigation();
  const card = useSensorCard(deviceId);
  if (!card) return null;

  const battery =
    card.batteryPercent === undefined
      ? null
      : { percent: card.batteryPercent, isEstimate: card.isBatteryEstimate };
  const flags = {
    alarmActive: card.tone === "alarm",
    lowBattery: card.hasLowBattery,
    weakSignal: card.hasWeakSignal,
  };
  const activeFlags = (
    ["alarmActive", "lowBattery", "weakSignal"] as const
  ).filter((flag) => flags[flag]);
  const statusLabel = t(`sensor.status.${card.status}`);
  const downloadCaption =
    card.downloadState && DOWNLOAD_CAPTIONS[card.downloadState];
  const label = [
    card.name,
    ...QUANTITIES.map((quantity) =>
      formatter.formatQuantity(
        quantity,
        card[quantity],
        getReadingDecimalCount(quantity, card[quantity], formatter.unit, card),
      ),
    ),
    describeBattery(battery, t),
    ...activeFlags.map((flag) => t(`sensor.${flag}`)),
    ...(downloadCaption ? [t(downloadCaption.key)] : []),
  ].join(", ");

  return (
    <AppCard
      tone={card.tone}
      action={{
        label,
        hint: statusLabel,
        onPress: () => navigation.navigate("DeviceDetails", { deviceId }),
      }}
    >
      <SensorHeading
        name={card.name}
        tone={card.tone}
        caption={
          <>
            {card.isNameShared && `${abbreviateDeviceId(deviceId)} · `}
            {card.modelLabel} · <ReadingAgeText deviceId={deviceId} />
          </>
        }
        statusLabel={statusLabel}
      />
      <Row isSpread isWrapping>
        <ReadingPair
          temperature={card.temperature}
          humidity={card.humidity}
          alarmContext={card}
        />
        <Row gap={4}>
          {activeFlags.map((flag) => (
            <View key={flag} role="img" aria-label={t(`sensor.${flag}`)}>
              <MeasurementIcon
                name={STATUS_ICONS[flag].icon}
                color={tones[STATUS_ICONS[flag].tone].text}
                size={17}
              />
            </View>
          ))}
          <BatteryIndicator battery={battery} />
        </Row>
      </Row>
      {downloadCaption && (
        <AppText variant="label" tone={downloadCaption.tone}>
          {t(downloadCaption.key)}
        </AppText>
      )}
    </AppCard>
  );
});
