/** Abbreviations, compounds and irregular plurals, each with the words that replace it. */
const CANONICAL_SPELLINGS = new Map(
  Object.entries({
    bb: 'barbell',
    bw: 'bodyweight',
    db: 'dumbbell',
    dl: 'dead lift',
    kb: 'kettlebell',
    ez: 'ez bar',
    smith: 'smith machine',
    one: 'single',
    dumbell: 'dumbbell',
    banded: 'band',
    chinup: 'chin up',
    deadlift: 'dead lift',
    kickback: 'kick back',
    pressdown: 'press down',
    pulldown: 'pull down',
    pullup: 'pull up',
    pushdown: 'push down',
    pushup: 'push up',
    situp: 'sit up',
    skullcrusher: 'skull crusher',
    calve: 'calf',
    carrie: 'carry',
    crunche: 'crunch',
    flie: 'fly',
    flye: 'fly',
    presse: 'press',
  }),
);

const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~°º–—]+/g;

/** `name` in lower case, without accents or punctuation, with one space between words. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .trim();
}

export function splitWords(text: string): string[] {
  return text.split(' ').filter((word) => word !== '');
}

function removePluralSuffix(word: string): string {
  return word.length > 2 && word.endsWith('s') && !word.endsWith('ss') ? word.slice(0, -1) : word;
}

/** The words of a normalized name, singular and in one spelling: "db flyes" is dumbbell, fly. */
export function getCanonicalWords(normalizedName: string): string[] {
  return splitWords(normalizedName)
    .map(removePluralSuffix)
    .flatMap((word) => CANONICAL_SPELLINGS.get(word)?.split(' ') ?? [word]);
}
