import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Stack";

interface LabeledControlProps {
  label: string;
  children: ReactNode;
}

export function LabeledControl({ label, children }: LabeledControlProps) {
  return (
    <Column gap={6}>
      <AppText variant="label" isMuted>
        {label}
      </AppText>
      {children}
    </Column>
  );
}
