import { useTranslation } from "react-i18next";
import { AppButton } from "@/components/ui/AppButton";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { RoundEntry } from "@/types/round/round.types";

interface RoundSensorActionsProps extends Pick<
  RoundEntry,
  "sensor" | "status"
> {
  onEnterPassword(): void;
}

/** Offers what the round needs from the user to download this sensor, if anything. */
export function RoundSensorActions({
  sensor,
  status,
  onEnterPassword,
}: RoundSensorActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deviceId } = sensor;
  return (
    <>
      {status === "needsPassword" && (
        <AppButton
          variant="tinted"
          label={t("round.enterPassword")}
          onPress={onEnterPassword}
        />
      )}
      {status === "needsConsent" && (
        <AppButton
          variant="tinted"
          label={t("round.openDetails")}
          onPress={() => navigation.navigate("DeviceDetails", { deviceId })}
        />
      )}
    </>
  );
}
