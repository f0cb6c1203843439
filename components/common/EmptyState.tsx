import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { ActionIcon, type ActionIconName } from "@/components/ui/Icon";
import { usePalette } from "@/contexts/PaletteContext";

interface EmptyStateProps {
  icon: ActionIconName;
  title: string;
  message: string;
  /** Usually a button. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  const { outline } = usePalette();
  return (
    <View style={styles.container}>
      <ActionIcon name={icon} color={outline} size={64} />
      <Heading level={1} variant="title" isCentered>
        {title}
      </Heading>
      <AppText isMuted isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 40,
  },
  actions: { minWidth: 200, maxWidth: "100%", gap: 12 },
  message: { maxWidth: 340, marginBottom: 8 },
});
