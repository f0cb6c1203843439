import { StyleSheet, View } from "react-native";
import { FullScreenMessage } from "@/components/common/FullScreenMessage";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { LaunchPhase } from "@/service/facade/launcher";

interface LaunchProgressScreenProps {
  phase: LaunchPhase;
  fraction: number;
}

export function LaunchProgressScreen({
  phase,
  fraction,
}: LaunchProgressScreenProps) {
  const { t } = useLocalization();
  return (
    <FullScreenMessage
      icon="construct-outline"
      title={t(`recovery.${phase}.title`)}
      message={t(`recovery.${phase}.message`)}
    >
      <View style={styles.progress}>
        <ProgressBar label={t("recovery.progress")} fraction={fraction} />
      </View>
    </FullScreenMessage>
  );
}

const styles = StyleSheet.create({
  progress: { width: "100%", maxWidth: 340 },
});
