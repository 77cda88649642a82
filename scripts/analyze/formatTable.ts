/** Returns one line per row, with the columns aligned. */
export function formatTable(rows: string[][]): string[] {
  const getColumnWidth = (columnIndex: number): number =>
    Math.max(...rows.map((row) => row[columnIndex]?.length ?? 0));
  return rows.map((row) =>
    row
      .map((cell, columnIndex) => cell.padEnd(getColumnWidth(columnIndex)))
      .join('  ')
      .trimEnd(),
  );
}
