import { StyleSheet } from "react-native";
import { formatBattery } from "@/components/sensor/BatteryIndicator";
import { ReadingValue } from "@/components/sensor/ReadingValue";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Figure } from "@/components/ui/Figure";
import { Pill } from "@/components/ui/Pill";
import { Column, Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import { useRelativeTime } from "@/hooks/common/useRelativeTime";
import type { Device } from "@/hooks/sensor/useDevice";
import { useIsReadingOutdated } from "@/hooks/sensor/useIsReadingOutdated";
import { hasUnreadLimits } from "@/service/facade/sensor.facade";
import { describeDecibels } from "@/utils/format/radioText";
import { computeDewPoint } from "@/utils/number/thermodynamics";
import { isBatteryLow } from "@/utils/sensor/battery";
import { getReadingTime } from "@/utils/sensor/latestMeasurement";
import { getReadingDecimalCount } from "@/utils/sensor/readingPrecision";
import { classifySensorStatus } from "@/utils/sensor/sensorStatus";

interface ReadingCardProps {
  device: Device;
}

export function ReadingCard({
  device: { nearby, stored, place, modelLabel, isConnected },
}: ReadingCardProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const styles = useStyles();
  const readingAge = useRelativeTime(getReadingTime(nearby));
  const isOutdated = useIsReadingOutdated(nearby.deviceId);
  const { status, tone } = classifySensorStatus(nearby, place?.limits, {
    isOutdated,
    hasUnreadLimits: hasUnreadLimits(nearby, stored),
  });
  const alarmContext = {
    limits: place?.limits,
    hasAlarmFlag: nearby.hasAlarmFlag,
  };
  const hasLowBattery = isBatteryLow(nearby);
  const hardwareFacts = [
    modelLabel,
    stored?.firmware && t("details.firmware", { version: stored.firmware }),
    nearby.rssi && describeDecibels(nearby.rssi, localization),
  ];

  return (
    <AppCard>
      <Column style={styles.centered}>
        <ReadingValue
          quantity="temperature"
          value={nearby.temperature}
          alarmContext={alarmContext}
          variant="readingLarge"
        />
        <Row isWrapping style={styles.centered}>
          <Pill tone={tone} label={t(`sensor.status.${status}`)} />
          {isConnected && (
            <Pill tone="info" label={t("connection.connected")} />
          )}
          <AppText variant="caption" isMuted>
            {readingAge}
          </AppText>
        </Row>
      </Column>
      {nearby.isEncrypted && (
        <AppText variant="detail" isCentered>
          {t("model.readingEncrypted", { model: modelLabel })}
        </AppText>
      )}
      <Row isWrapping style={styles.figures}>
        <Figure
          isCentered
          label={t("quantity.humidity")}
          value={formatter.formatQuantity(
            "humidity",
            nearby.humidity,
            getReadingDecimalCount(
              "humidity",
              nearby.humidity,
              formatter.unit,
              alarmContext,
            ),
          )}
        />
        <Figure
          isCentered
          label={t("quantity.dewPoint")}
          value={formatter.formatQuantity(
            "temperature",
            computeDewPoint(nearby),
          )}
        />
        <Figure
          isCentered
          label={t(hasLowBattery ? "sensor.lowBattery" : "quantity.battery")}
          value={formatBattery(nearby.battery)}
          tone={hasLowBattery ? "warning" : undefined}
        />
      </Row>
      <Column gap={2}>
        <AppText variant="caption" isMuted isCentered selectable>
          {nearby.deviceId}
        </AppText>
        <AppText variant="caption" isMuted isCentered>
          {hardwareFacts.filter(Boolean).join(" · ")}
        </AppText>
      </Column>
    </AppCard>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    centered: { alignItems: "center", justifyContent: "center" },
    figures: {
      marginTop: 4,
      padding: 10,
      borderRadius: 12,
      backgroundColor: palette.field,
    },
  }),
);
