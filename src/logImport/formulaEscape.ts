/**
 * Matches text that a spreadsheet would evaluate, which the CSV prefixes with an apostrophe. It
 * also matches such text after apostrophes, so that the prefix can be removed without doubt.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r\n＝＋－＠]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
