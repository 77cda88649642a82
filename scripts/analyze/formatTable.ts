/** Returns one line per row, with the columns aligned. */
export function formatTable(rows: string[][]): string[] {
  const getColumnWidth = (column: number): number =>
    Math.max(...rows.map((row) => row[column]?.length ?? 0));
  return rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(getColumnWidth(column)))
      .join('  ')
      .trimEnd(),
  );
}
