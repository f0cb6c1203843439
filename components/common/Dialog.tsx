import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Stack";
import { CARD_RADIUS } from "@/constants/layout";
import { createStyleHook } from "@/contexts/ThemeContext";
import { useAction } from "@/hooks/common/useAction";
import { ErrorNotice } from "./ErrorNotice";

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** While a returned promise is pending the dialog is busy. A rejection is shown in it. */
  onConfirm(): Promise<void> | void;
  onCancel(): void;
}

/** A centred modal dialog. It is open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onCancel,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { runAction, isPending, error } = useAction(async () => onConfirm());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View style={styles.dialog}>
            <AppText
              variant="title"
              role="heading"
              tone={isDestructive ? "alarm" : undefined}
            >
              {title}
            </AppText>
            {message !== undefined && <AppText isMuted>{message}</AppText>}
            {children}
            <ErrorNotice error={error} />
            <Row isWrapping>
              <Button
                variant="outlined"
                label={cancelLabel ?? t("common.cancel")}
                onPress={onCancel}
                isDisabled={isPending}
                isFlexible
              />
              <Button
                variant={isDestructive ? "destructive" : "filled"}
                label={confirmLabel}
                onPress={runAction}
                isBusy={isPending}
                isDisabled={isConfirmDisabled}
                isFlexible
              />
            </Row>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    overlay: { flex: 1, backgroundColor: palette.overlay },
    scrollContent: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: 16,
      paddingVertical: 56,
    },
    dialog: {
      width: "100%",
      maxWidth: 400,
      gap: 16,
      padding: 20,
      borderRadius: CARD_RADIUS,
      backgroundColor: palette.card,
    },
  }),
);
