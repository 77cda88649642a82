const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[\s!"$&'()*,./:;<=>?@[\\\]^_`{|}~\u2010-\u2027-]+/g;

/** Returns lower-case words without accents or punctuation, separated by single spaces. */
export function normalizeText(text: string): string {
  const plainText = NON_ASCII.test(text)
    ? text.normalize('NFKD').replace(COMBINING_MARKS, '')
    : text;
  return plainText.toLowerCase().replace(PUNCTUATION, ' ').trim();
}

/** Returns a lookup by normalized text. Each value lists its spellings, separated by "|". */
export function createKeywordLookup<Key extends string>(
  spellingsByKey: Partial<Record<Key, string>>,
): (text: string) => Key | null {
  const keysBySpelling = new Map<string, Key>();
  for (const [key, spellings] of Object.entries(spellingsByKey) as [Key, string][]) {
    for (const spelling of spellings.split('|')) keysBySpelling.set(normalizeText(spelling), key);
  }
  return (text) => keysBySpelling.get(text) ?? keysBySpelling.get(normalizeText(text)) ?? null;
}
