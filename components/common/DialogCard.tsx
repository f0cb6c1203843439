import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { AutoScrollView } from "@/components/ui/AutoScrollView";
import { Heading } from "@/components/ui/Heading";
import { Row } from "@/components/ui/Stack";
import { CARD_RADIUS } from "@/constants/layout";
import { createStyleHook } from "@/contexts/PaletteContext";
import { useAction } from "@/hooks/common/useAction";
import { ErrorNotice } from "./ErrorNotice";

export interface DialogCardProps {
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

/** The content scrolls, so that the buttons stay above the keyboard. */
export function DialogCard({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onCancel,
}: DialogCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { runAction, isPending, error } = useAction(async () => onConfirm());
  return (
    <View style={styles.card}>
      <AutoScrollView contentStyle={styles.content}>
        <Heading
          level={2}
          variant="title"
          tone={isDestructive ? "alarm" : undefined}
        >
          {title}
        </Heading>
        {message !== undefined && <AppText isMuted>{message}</AppText>}
        {children}
        <ErrorNotice error={error} />
      </AutoScrollView>
      <Row isWrapping style={styles.buttons}>
        <AppButton
          variant="outlined"
          label={cancelLabel ?? t("common.cancel")}
          onPress={onCancel}
          isDisabled={isPending}
          isFlexible
        />
        <AppButton
          variant={isDestructive ? "destructive" : "filled"}
          label={confirmLabel}
          onPress={runAction}
          isBusy={isPending}
          isDisabled={isConfirmDisabled}
          isFlexible
        />
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    card: {
      flexShrink: 1,
      width: "100%",
      maxWidth: 400,
      paddingTop: 12,
      paddingBottom: 20,
      borderRadius: CARD_RADIUS,
      backgroundColor: palette.cardFill,
    },
    content: { gap: 16, paddingHorizontal: 20, paddingVertical: 8 },
    buttons: { paddingHorizontal: 20, paddingTop: 8 },
  }),
);
