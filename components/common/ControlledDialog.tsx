import { useState } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_PADDING } from "@/constants/layout";
import { createStyleHook } from "@/contexts/PaletteContext";
import { useDiscardPrompt } from "@/hooks/common/useDiscardPrompt";
import { DialogCard, type DialogCardProps } from "./DialogCard";

interface ControlledDialogProps extends DialogCardProps {
  /** Cancelling then asks for confirmation. */
  hasUnsavedChanges?: boolean;
}

/** A centred modal dialog. It is open for as long as it is rendered. Its caller tracks the confirmed action. */
export function ControlledDialog({
  hasUnsavedChanges,
  onCancel,
  ...content
}: ControlledDialogProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const discardPrompt = useDiscardPrompt();
  const [isDiscarding, setIsDiscarding] = useState(false);

  // The prompt replaces the content, so that iOS never has to dismiss two modals at once.
  const cardProps = isDiscarding
    ? {
        ...discardPrompt,
        onConfirm: onCancel,
        onCancel: () => setIsDiscarding(false),
      }
    : {
        ...content,
        onCancel: hasUnsavedChanges ? () => setIsDiscarding(true) : onCancel,
      };

  /** Android's Back is disabled along with Cancel, since closing would not stop the action. */
  function handleRequestClose(): void {
    if (!content.isPending) cardProps.onCancel();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={cardProps.title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={handleRequestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={[styles.frame, { marginTop: top, marginBottom: bottom }]}>
          <DialogCard key={cardProps.title} {...cardProps} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    overlay: { flex: 1, backgroundColor: palette.scrim },
    frame: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: PAGE_PADDING,
      paddingVertical: 8,
    },
  }),
);
