import { Notice } from "@/components/common/Notice";
import { AppButton } from "@/components/ui/AppButton";
import { useScanProblem } from "@/hooks/sensor/useScanProblem";

/** Renders nothing while scanning is possible. */
export function ScanNotice() {
  const problem = useScanProblem();
  if (!problem) return null;
  return (
    <Notice tone="warning" message={problem.message}>
      <AppButton {...problem.action} />
    </Notice>
  );
}
