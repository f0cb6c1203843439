import { StyleSheet } from "react-native";
import { EmptyState } from "@/components/common/EmptyState";
import { ListScreen, ScrollScreen } from "@/components/common/Screen";
import { SitePicker } from "@/components/place/SitePicker";
import { RoundCard } from "@/components/round/RoundCard";
import { RoundDialog } from "@/components/round/RoundDialog";
import { RoundSummary } from "@/components/round/RoundSummary";
import { DeferredScanNotice } from "@/components/sensor/DeferredScanNotice";
import { ScanNotice } from "@/components/sensor/ScanNotice";
import { UnfinishedRestoreNotice } from "@/components/settings/UnfinishedRestoreNotice";
import { AppButton } from "@/components/ui/AppButton";
import { Column } from "@/components/ui/Stack";
import { PAGE_PADDING } from "@/constants/layout";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useRound } from "@/hooks/round/useRound";
import type { ScreenProps } from "@/types/common/navigation.types";
import { RoundFooter } from "./RoundFooter";

export function RoundScreen({ navigation, route }: ScreenProps<"Round">) {
  const { t } = useLocalization();
  const {
    round,
    sites,
    dialog,
    startRound,
    restartRound,
    stopRound,
    continueRound,
  } = useRound(route.params?.site);

  if (round.entries.length === 0) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="walk-outline"
          title={t("round.emptyTitle")}
          message={t("round.emptyMessage")}
        >
          <AppButton
            icon="add-outline"
            label={t("addSensors.title")}
            onPress={() => navigation.navigate("AddSensors")}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <ListScreen
      data={round.entries}
      initialNumToRender={3}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item }) => (
        <RoundCard {...item} onOpenDialog={dialog.openDialog} />
      )}
      ListHeaderComponent={
        <Column gap={PAGE_PADDING}>
          {sites.length > 1 && (
            <SitePicker
              sites={round.status === "running" ? [round.site] : sites}
              value={round.site}
              onChange={(site) => navigation.setParams({ site })}
            />
          )}
          {round.readCount < round.totalCount && <ScanNotice />}
          {round.status === "running" && <DeferredScanNotice />}
          <UnfinishedRestoreNotice />
          <RoundSummary round={round} onContinue={continueRound} />
        </Column>
      }
      ListFooterComponent={
        round.unsignedEntries.length > 0 ? (
          <AppButton
            variant="text"
            label={t("round.restart")}
            onPress={restartRound}
          />
        ) : null
      }
      ListFooterComponentStyle={styles.listFooter}
      footer={
        <RoundFooter
          round={round}
          onStart={startRound}
          onStop={stopRound}
          onSign={() => dialog.openDialog({ type: "sign" })}
        />
      }
    >
      {dialog.item && (
        <RoundDialog
          round={round}
          request={dialog.item}
          onStart={startRound}
          onClose={dialog.closeDialog}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ listFooter: { paddingTop: PAGE_PADDING } });
