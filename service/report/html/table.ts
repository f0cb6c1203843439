import { sum } from "d3-array";
import {
  layOutHeading,
  layOutLines,
  stackBlocks,
  type Block,
  type Line,
  type Section,
} from "./blocks";
import { Markup, markup } from "./markup";
import { estimateTextHeight } from "./measureText";
import { BORDER_WIDTH, CELL_PADDING, FONTS } from "./metrics";

/** Markup must fit one line. */
export type Cell = string | Line[] | Markup;

export interface Column {
  title: string;
  /** The columns without a width share the rest. */
  width?: number;
  isNumeric?: boolean;
}

interface Table<Item> {
  title: string;
  caption?: string | false;
  columns: Column[];
  items: Iterable<Item>;
  /** Runs when the row is placed on a page, so that a long table is built in slices. */
  buildCells(item: Item): Cell[];
  getRowTint?(item: Item): "alarm" | "warning" | null;
  isDense?: boolean;
}

function layOutCell(cell: Cell, width: number): Block {
  if (Array.isArray(cell)) return stackBlocks(layOutLines(cell, width));
  return {
    height:
      cell instanceof Markup
        ? FONTS.body.lineHeight
        : estimateTextHeight(cell, FONTS.body, width),
    content: cell,
  };
}

function resolveWidths(columns: Column[], tableWidth: number): number[] {
  const flexibleCount = columns.filter(({ width }) => !width).length;
  const freeWidth = tableWidth - sum(columns, ({ width }) => width);
  return columns.map(({ width }) => width ?? freeWidth / flexibleCount);
}

export function buildTable<Item>(table: Table<Item>, width: number): Section {
  const { title, caption, columns, isDense } = table;
  const columnWidths = resolveWidths(columns, width);
  const textWidths = columnWidths.map(
    (columnWidth) => columnWidth - 2 * CELL_PADDING.inline,
  );
  const rowSpacing =
    2 * CELL_PADDING[isDense ? "denseBlock" : "block"] + BORDER_WIDTH;
  const attributes = columns.map(
    ({ isNumeric }) => isNumeric && markup` class="numeric"`,
  );

  function* layOutRows(): Generator<Block> {
    for (const item of table.items) {
      const cells = table
        .buildCells(item)
        .map((cell, index) => layOutCell(cell, textWidths[index]));
      yield {
        height: Math.max(...cells.map((cell) => cell.height)) + rowSpacing,
        content: markup`<tr class="${table.getRowTint?.(item)}">${cells.map(({ content }, index) => markup`<td${attributes[index]}>${content}</td>`)}</tr>`,
      };
    }
  }

  const heading = stackBlocks([
    layOutHeading(title, width),
    ...layOutLines(caption ? [{ text: caption, tone: "muted" }] : [], width),
  ]);
  const titleHeights = columns.map((column, index) =>
    estimateTextHeight(column.title, FONTS.strong, textWidths[index]),
  );
  const titleCells = columns.map(
    (column, index) =>
      markup`<th${attributes[index]} style="width:${columnWidths[index]}pt">${column.title}</th>`,
  );
  return {
    headHeight: heading.height + Math.max(...titleHeights) + rowSpacing,
    blocks: layOutRows(),
    renderPart: (rows) =>
      markup`${heading.content}<table class="${isDense && "dense"}"><thead><tr>${titleCells}</tr></thead><tbody>${rows}</tbody></table>`,
  };
}
