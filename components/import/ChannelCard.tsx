import { memo } from "react";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Figure } from "@/components/ui/Figure";
import { Heading } from "@/components/ui/Heading";
import { Pill } from "@/components/ui/Pill";
import { Column, Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { ChannelRow } from "@/hooks/import/useChannelRows";
import { getDeviceLabel } from "@/utils/place/importDestinations";
import { DestinationRow } from "./DestinationRow";
import { PreviewChart } from "./PreviewChart";
import { SkippedRowsNotice } from "./SkippedRowsNotice";

interface ChannelCardProps {
  row: ChannelRow;
  /** True while the figures rest on an answer that the user has not given. */
  isProvisional: boolean;
  /** True while the destination cannot be changed. */
  isDisabled: boolean;
  onChooseDestination(row: ChannelRow): void;
}

export const ChannelCard = memo(function ChannelCard({
  row,
  isProvisional,
  isDisabled,
  onChooseDestination,
}: ChannelCardProps) {
  const { t, formatter } = useLocalization();
  const { channel, destination } = row;
  const {
    columnName,
    hasHumidity,
    span,
    recordCount,
    minTemperature,
    maxTemperature,
  } = channel;
  return (
    <AppCard>
      <Column gap={4}>
        <Row isSpread isWrapping>
          <Heading level={2}>
            {getDeviceLabel(channel) || t("fileImport.preview")}
          </Heading>
          {isProvisional && (
            <Pill tone="warning" label={t("fileImport.provisional")} />
          )}
        </Row>
        <AppText variant="detail">{formatter.formatSpan(span)}</AppText>
        <AppText variant="caption" isMuted>
          {t(
            hasHumidity
              ? "fileImport.columnWithHumidity"
              : "fileImport.columnWithoutHumidity",
            { name: columnName },
          )}
        </AppText>
      </Column>
      <PreviewChart channel={channel} />
      <Row gap={4} isWrapping>
        <Figure
          label={t("fileImport.rows")}
          value={formatter.formatCount(recordCount)}
        />
        <Figure
          label={t("fileImport.lowest")}
          value={formatter.formatQuantity("temperature", minTemperature)}
        />
        <Figure
          label={t("fileImport.highest")}
          value={formatter.formatQuantity("temperature", maxTemperature)}
        />
      </Row>
      <SkippedRowsNotice channel={channel} />
      <DestinationRow
        destination={destination}
        isDisabled={isDisabled}
        onPress={() => onChooseDestination(row)}
      />
    </AppCard>
  );
});
