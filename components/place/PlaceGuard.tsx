import type { ReactNode } from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { ScrollScreen } from "@/components/common/Screen";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { usePlace } from "@/hooks/place/usePlace";
import type { Place, PlaceId } from "@/types/place/place.types";

interface PlaceGuardProps {
  placeId: PlaceId;
  children(place: Place): ReactNode;
}

/** Renders a screen for as long as its place exists. */
export function PlaceGuard({ placeId, children }: PlaceGuardProps) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const place = usePlace(placeId);
  if (place) return children(place);
  return (
    <ScrollScreen>
      <EmptyState
        icon="file-tray-outline"
        title={t("place.goneTitle")}
        message={t("place.goneMessage")}
      >
        <AppButton
          label={t("list.openSaved")}
          onPress={() => navigation.popTo("SavedData")}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
