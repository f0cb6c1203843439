import type { SignedLimitOptions } from "@/types/place/change.types";
import { getUnixTime } from "date-fns/getUnixTime";
import { startOfDay } from "date-fns/startOfDay";
import { useState } from "react";

export type BackdateForm = ReturnType<typeof useBackdateForm>;

export function useBackdateForm() {
  const [isEnabled, setIsEnabled] = useState(false);
  const [date, setDate] = useState(() => new Date());
  const [reason, setReason] = useState("");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = !isEnabled || reason.trim() !== "";

  return {
    isEnabled,
    setIsEnabled,
    date,
    setDate,
    reason,
    setReason,
    isRejected: wasSubmitted && !isValid,
    submitBackdate(): { isValid: boolean; backdate?: SignedLimitOptions } {
      setWasSubmitted(true);
      return {
        isValid,
        backdate: isEnabled
          ? {
              from: getUnixTime(startOfDay(date)),
              reason: reason.trim(),
            }
          : undefined,
      };
    },
  };
}
