import { AppText } from "./AppText";
import { Column } from "./Stack";

interface RowLabelProps {
  label: string;
  hint?: string;
}

export function RowLabel({ label, hint }: RowLabelProps) {
  return (
    <Column gap={2} isFlexible>
      <AppText>{label}</AppText>
      {hint !== undefined && (
        <AppText variant="caption" isMuted>
          {hint}
        </AppText>
      )}
    </Column>
  );
}
