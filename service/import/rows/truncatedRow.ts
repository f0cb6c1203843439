function countDecimals(cell: string): number {
  return /[.,](\d+)$/.exec(cell)?.[1].length ?? 0;
}

/**
 * Tests whether a last row that has no line ending was cut off, so that "21.5" is not read as 2.
 * It was if it has fewer cells, or a shorter last cell, than every one of `previousRows`.
 */
export function isTruncatedRow(
  cells: string[],
  previousRows: string[][],
  lastUsedIndex: number,
): boolean {
  const lastIndex = cells.length - 1;
  if (lastIndex > lastUsedIndex || previousRows.length === 0) return false;
  const lastCell = cells[lastIndex].trim();
  const decimalCount = countDecimals(lastCell);
  return previousRows.every((previousCells) => {
    if (cells.length < previousCells.length) return true;
    const previousCell = (previousCells[lastIndex] ?? "").trim();
    // "9.9" after "10.1" is shorter, but complete.
    return (
      decimalCount < countDecimals(previousCell) ||
      (decimalCount === 0 && lastCell.length < previousCell.length)
    );
  });
}
