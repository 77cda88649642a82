const MIN_RANGE_LENGTH = 3;

/** Returns "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns "rep 4", "reps 4, 5 and 10" or "reps 8 to 10". repIndices must be ascending. */
export function formatRepList(repIndices: readonly number[]): string {
  const runs: number[][] = [];
  for (const repNumber of repIndices.map((repIndex) => repIndex + 1)) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1) === repNumber - 1) lastRun.push(repNumber);
    else runs.push([repNumber]);
  }
  const items = runs.flatMap((run) =>
    run.length < MIN_RANGE_LENGTH ? run.map(String) : `${run[0]} to ${run.at(-1)}`,
  );
  return `${repIndices.length === 1 ? 'rep' : 'reps'} ${formatList(items)}`;
}
