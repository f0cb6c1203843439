import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { AutoScrollView } from "@/components/ui/AutoScrollView";
import { DelayedButton } from "@/components/ui/DelayedButton";
import { ErrorText } from "@/components/ui/ErrorText";
import { Heading } from "@/components/ui/Heading";
import { Column, Row } from "@/components/ui/Stack";
import { CARD_RADIUS } from "@/constants/layout";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import type { ErrorInfo } from "@/types/common/error.types";
import { describeError } from "@/utils/format/errorText";

export interface DialogContent {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Makes the confirm button a `DelayedButton`. Defaults to `isDestructive`. */
  isConfirmDelayed?: boolean;
  isConfirmDisabled?: boolean;
  /** While a returned promise is pending the dialog is busy. A rejection is shown in it. */
  onConfirm(): Promise<void> | void;
  onCancel(): void;
}

export interface DialogCardProps extends Omit<DialogContent, "onConfirm"> {
  isPending?: boolean;
  error?: ErrorInfo | null;
  onConfirm(): void;
}

/** The content scrolls, so that an error and the buttons stay above the keyboard. */
export function DialogCard({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDelayed = isDestructive,
  isConfirmDisabled,
  isPending,
  error,
  onConfirm,
  onCancel,
}: DialogCardProps) {
  const localization = useLocalization();
  const styles = useStyles();
  const ConfirmButton = isConfirmDelayed ? DelayedButton : AppButton;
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
      </AutoScrollView>
      <Column style={styles.footer}>
        {error && <ErrorText message={describeError(error, localization)} />}
        <Row isWrapping>
          <AppButton
            variant="outlined"
            label={cancelLabel ?? localization.t("common.cancel")}
            onPress={onCancel}
            isDisabled={isPending}
            isFlexible
          />
          <ConfirmButton
            variant={isDestructive ? "destructive" : "filled"}
            label={confirmLabel}
            onPress={onConfirm}
            isBusy={isPending}
            isDisabled={isConfirmDisabled}
            isFlexible
          />
        </Row>
      </Column>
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
    footer: { paddingHorizontal: 20, paddingTop: 8 },
  }),
);
