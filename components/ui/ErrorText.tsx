import { useAnnouncement } from "@/hooks/common/useAnnouncement";
import { AppText } from "./AppText";

interface ErrorTextProps {
  message: string;
}

export function ErrorText({ message }: ErrorTextProps) {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="label" tone="alarm">
      {message}
    </AppText>
  );
}
