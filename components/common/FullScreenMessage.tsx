import type { ComponentProps } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { createStyleHook } from "@/contexts/PaletteContext";
import { EmptyState } from "./EmptyState";

/** A screen outside the navigator. */
export function FullScreenMessage(props: ComponentProps<typeof EmptyState>) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    content: { flexGrow: 1 },
  }),
);
