import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { ListScreen, ScrollScreen } from "@/components/common/Screen";
import { RemoveSensorDialog } from "@/components/round/RemoveSensorDialog";
import { RoundControlCard } from "@/components/round/RoundControlCard";
import { RoundPasswordDialog } from "@/components/round/RoundPasswordDialog";
import { RoundSensorCard } from "@/components/round/RoundSensorCard";
import { AppButton } from "@/components/ui/AppButton";
import { Column, Row } from "@/components/ui/Stack";
import { PAGE_PADDING } from "@/constants/layout";
import { useDialog } from "@/hooks/common/useDialog";
import { useRound } from "@/hooks/round/useRound";
import type { ScreenProps } from "@/types/common/navigation.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";

export function RoundScreen({ navigation }: ScreenProps<"Round">) {
  const { t } = useTranslation();
  const round = useRound();
  const removeDialog = useDialog<StoredSensor>();
  const passwordDialog = useDialog<StoredSensor>();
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
      renderItem={({ item }) => (
        <RoundSensorCard
          {...item}
          onRemove={removeDialog.openDialog}
          onEnterPassword={passwordDialog.openDialog}
        />
      )}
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
    >
      {removeDialog.item && (
        <RemoveSensorDialog
          sensor={removeDialog.item}
          onClose={removeDialog.closeDialog}
        />
      )}
      {passwordDialog.item && (
        <RoundPasswordDialog
          sensor={passwordDialog.item}
          onClose={passwordDialog.closeDialog}
        />
      )}
    </ListScreen>
  );
}
