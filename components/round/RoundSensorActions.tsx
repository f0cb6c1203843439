import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "@/components/ui/AppButton";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { RoundEntry } from "@/types/round/round.types";
import { RoundPasswordDialog } from "./RoundPasswordDialog";

type RoundSensorActionsProps = Pick<RoundEntry, "sensor" | "status">;

/** Offers what the round needs from the user to download this sensor, if anything. */
export function RoundSensorActions({
  sensor,
  status,
}: RoundSensorActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isEnteringPassword, setIsEnteringPassword] = useState(false);
  const { deviceId } = sensor;
  return (
    <>
      {status === "needsPassword" && (
        <AppButton
          variant="tinted"
          label={t("round.enterPassword")}
          onPress={() => setIsEnteringPassword(true)}
        />
      )}
      {status === "needsConsent" && (
        <AppButton
          variant="tinted"
          label={t("round.openDetails")}
          onPress={() => navigation.navigate("DeviceDetails", { deviceId })}
        />
      )}
      {isEnteringPassword && (
        <RoundPasswordDialog
          sensor={sensor}
          onClose={() => setIsEnteringPassword(false)}
        />
      )}
    </>
  );
}
