// Lengths are in points. The stylesheet and the page layout both use them.

export interface Font {
  size: number;
  lineHeight: number;
  isBold: boolean;
}

export const FONTS = {
  title: { size: 17, lineHeight: 21, isBold: true },
  place: { size: 14, lineHeight: 18, isBold: true },
  heading: { size: 10, lineHeight: 15, isBold: true },
  strong: { size: 8, lineHeight: 10.5, isBold: true },
  body: { size: 8, lineHeight: 10.5, isBold: false },
  small: { size: 7, lineHeight: 9, isBold: false },
} satisfies Record<string, Font>;

export const SECTION_GAP = 9;
export const BORDER_WIDTH = 0.75;
export const CELL_PADDING = { inline: 3, block: 2.25, denseBlock: 0.75 };
export const PAGE_HEADER = { numberWidth: 90, paddingBottom: 4.5 };
export const VERDICT_BOX = { padding: 9, pillWidth: 110, figuresHeight: 31.5 };
export const SIGNATURE_HEIGHT = 42;
export const TIME_COLUMN_WIDTH = 88;
