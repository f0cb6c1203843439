import { useTranslation } from "react-i18next";
import type { ListRenderItem } from "react-native";
import { EmptyState } from "@/components/common/EmptyState";
import { ListScreen, ScrollScreen } from "@/components/common/Screen";
import { RoundControlCard } from "@/components/round/RoundControlCard";
import { RoundSensorCard } from "@/components/round/RoundSensorCard";
import { AppButton } from "@/components/ui/AppButton";
import { Column, Row } from "@/components/ui/Stack";
import { PAGE_PADDING } from "@/constants/layout";
import { useRound } from "@/hooks/round/useRound";
import type { ScreenProps } from "@/types/common/navigation.types";
import type { RoundEntry } from "@/types/round/round.types";

const renderEntry: ListRenderItem<RoundEntry> = ({ item }) => (
  <RoundSensorCard {...item} />
);

export function RoundScreen({ navigation }: ScreenProps<"Round">) {
  const { t } = useTranslation();
  const round = useRound();
  const isRunning = round.state?.status === "running";
  const addButtonProps = {
    icon: "add-outline",
    label: t("addSensors.title"),
    onPress: () => navigation.navigate("AddSensors"),
  } as const;

  if (round.entries.length === 0) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="walk-outline"
          title={t("round.emptyTitle")}
          message={t("round.emptyMessage")}
        >
          <AppButton {...addButtonProps} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <ListScreen
      data={round.entries}
      initialNumToRender={4}
      keyExtractor={({ sensor }) => String(sensor.id)}
      renderItem={renderEntry}
      ListHeaderComponent={
        <Column gap={PAGE_PADDING}>
          <RoundControlCard round={round} />
          <Row isWrapping>
            <AppButton {...addButtonProps} variant="outlined" isFlexible />
            <AppButton
              variant="outlined"
              icon="notifications-outline"
              label={t("bulkLimits.title")}
              onPress={() => navigation.navigate("BulkLimits")}
              isDisabled={isRunning}
              isFlexible
            />
          </Row>
        </Column>
      }
      footer={
        isRunning ? (
          <AppButton
            variant="outlined"
            icon="stop-outline"
            label={t("round.stop")}
            onPress={round.stopRound}
          />
        ) : (
          <AppButton
            icon="walk-outline"
            label={t(
              round.state?.status === "stopped"
                ? "round.restart"
                : "round.start",
            )}
            onPress={round.startRound}
          />
        )
      }
    />
  );
}
