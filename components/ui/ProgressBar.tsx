import { Platform, View } from "react-native";
import { Bar } from "react-native-progress";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useAnnouncement } from "@/hooks/common/useAnnouncement";
import { AppText } from "./AppText";
import { Column, Row } from "./Stack";

const ANNOUNCEMENT_STEP_PERCENT = 25;
const HAS_NATIVE_DRIVER = Platform.OS !== "web";

interface ProgressBarProps {
  label: string;
  /** Null when the total is unknown. */
  fraction: number | null;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const { t } = useLocalization();
  const { brand, track } = usePalette();
  const percent = fraction === null ? undefined : Math.floor(fraction * 100);
  useAnnouncement(
    percent === undefined
      ? t("common.loading")
      : `${percent - (percent % ANNOUNCEMENT_STEP_PERCENT)} %`,
  );
  return (
    <Column gap={6}>
      <Row isSpread isWrapping>
        <AppText variant="label">{label}</AppText>
        {percent !== undefined && (
          <AppText variant="label" isMuted>
            {percent} %
          </AppText>
        )}
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Bar
          // Without a remount, the sliding segment lingers once the total is known.
          key={fraction === null ? "indeterminate" : "determinate"}
          useNativeDriver={HAS_NATIVE_DRIVER}
          // Without the driver, each frame would render on the thread that does the work.
          animated={HAS_NATIVE_DRIVER}
          progress={fraction ?? 0}
          indeterminate={fraction === null}
          width={null}
          height={6}
          borderWidth={0}
          color={brand}
          unfilledColor={track}
        />
      </View>
    </Column>
  );
}
