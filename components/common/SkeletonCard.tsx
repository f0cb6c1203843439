import { createElement, use } from "react";
import { Circle, Rect } from "react-content-loader/native";
import { View } from "react-native";
import { AppCard } from "@/components/ui/AppCard";
import {
  ContentLoaderContext,
  type ContentLoaderProps,
} from "@/contexts/ContentLoaderContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useHasElapsed } from "@/hooks/common/useHasElapsed";

/** A faster load shows no skeleton, which would only flash and delay the content. */
const APPEARANCE_DELAY_MS = 200;
const HEADER_HEIGHT = 52;

function ContentLoader(props: ContentLoaderProps) {
  return createElement(use(ContentLoaderContext), props);
}

interface SkeletonCardProps {
  bodyHeight?: number;
}

export function SkeletonCard({ bodyHeight = 48 }: SkeletonCardProps) {
  const { t } = useLocalization();
  const { track, field } = usePalette();
  const isDue = useHasElapsed(APPEARANCE_DELAY_MS);
  if (!isDue) return null;
  return (
    <AppCard>
      <View accessible role="img" aria-label={t("common.loading")}>
        <ContentLoader
          width="100%"
          height={HEADER_HEIGHT + bodyHeight}
          backgroundColor={track}
          foregroundColor={field}
        >
          <Circle cx={18} cy={18} r={18} />
          <Rect x={48} y={2} rx={6} width="45%" height={14} />
          <Rect x={48} y={24} rx={5} width="28%" height={10} />
          <Rect
            x={0}
            y={HEADER_HEIGHT}
            rx={10}
            width="100%"
            height={bodyHeight}
          />
        </ContentLoader>
      </View>
    </AppCard>
  );
}
