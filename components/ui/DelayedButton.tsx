import { useHasElapsed } from "@/hooks/common/useHasElapsed";
import { AppButton, type AppButtonProps } from "./AppButton";

const DOUBLE_TAP_MS = 350;

/** For a button that appears under the finger. It starts disabled, so that the second tap of a double tap does nothing. */
export function DelayedButton({ isDisabled, ...buttonProps }: AppButtonProps) {
  const hasElapsed = useHasElapsed(DOUBLE_TAP_MS);
  return <AppButton {...buttonProps} isDisabled={isDisabled || !hasElapsed} />;
}
