import { AppText, type AppTextProps } from "./AppText";

interface HeadingProps extends AppTextProps {
  /** 1 for a screen, 2 for a card or dialog. */
  level: 1 | 2;
}

export function Heading({ level, ...textProps }: HeadingProps) {
  return (
    <AppText
      variant="heading"
      {...textProps}
      role="heading"
      aria-level={level}
    />
  );
}
