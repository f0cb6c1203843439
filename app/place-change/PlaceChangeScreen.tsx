import { PlaceGuard } from "@/components/place/PlaceGuard";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { ScreenProps } from "@/types/common/navigation.types";
import type { Place } from "@/types/place/place.types";
import { MoveSensorForm } from "./MoveSensorForm";
import { PlaceUseForm } from "./PlaceUseForm";
import { ReplaceSensorForm } from "./ReplaceSensorForm";

export function PlaceChangeScreen({ route }: ScreenProps<"PlaceChange">) {
  const { placeId, kind } = route.params;
  const title = useLocalization().t(`placeChange.title.${kind}`);

  function renderForm(place: Place) {
    switch (kind) {
      case "replace":
      case "putIn":
        return <ReplaceSensorForm place={place} title={title} />;
      case "move":
        return <MoveSensorForm place={place} title={title} />;
      case "notInUse":
      case "backInUse":
        return <PlaceUseForm place={place} title={title} type={kind} />;
    }
  }

  return <PlaceGuard placeId={placeId}>{renderForm}</PlaceGuard>;
}
