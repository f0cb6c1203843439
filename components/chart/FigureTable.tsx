import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { STATISTIC_FIELDS } from "@/constants/statistics";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import type { ReadingText } from "@/utils/chart/readingText";

interface FigureHeaderProps {
  label?: string;
}

/** Heads the rows of lowest, mean and highest. */
export const FigureHeader = memo(function FigureHeader({
  label,
}: FigureHeaderProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {label !== undefined && (
        <AppText variant="caption" isMuted>
          {label}
        </AppText>
      )}
      <View aria-hidden style={styles.cells}>
        {STATISTIC_FIELDS.map((field) => (
          <AppText key={field} variant="caption" isMuted style={styles.cell}>
            {t(`statistics.${field}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
});

interface FigureRowProps {
  label: string;
  /** In the order of `STATISTIC_FIELDS`. */
  figures: ReadingText[];
  /** Remarks under the figures. */
  children?: ReactNode;
}

/** The figures move under a label that leaves no room for them. */
export function FigureRow({ label, figures, children }: FigureRowProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  const spokenFigures = STATISTIC_FIELDS.map(
    (field, index) => `${t(`statistics.${field}`)} ${figures[index].text}`,
  );
  return (
    <View style={[styles.line, styles.row]}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <View
        accessible
        role="group"
        aria-label={[label, ...spokenFigures].join(", ")}
        style={styles.cells}
      >
        {figures.map(({ text, tone }, index) => (
          <AppText
            key={index}
            variant={tone ? "strongLabel" : "detail"}
            tone={tone}
            style={styles.cell}
          >
            {text}
          </AppText>
        ))}
      </View>
      {children && (
        <View style={[styles.line, styles.remarks]}>{children}</View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    line: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      rowGap: 4,
    },
    row: { paddingTop: 12, borderTopWidth: 1, borderColor: palette.separator },
    cells: {
      flexDirection: "row",
      flexWrap: "wrap",
      flexGrow: 1,
      justifyContent: "flex-end",
      maxWidth: "100%",
    },
    cell: {
      minWidth: 57,
      paddingLeft: 6,
      textAlign: "right",
      fontVariant: ["tabular-nums"],
    },
    remarks: { width: "100%", columnGap: 8 },
  }),
);
