// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

// Any locale but the exact 'en' starts the polyfill's slow best-fit matcher.
const PLURAL_RULES = new Intl.PluralRules('en');

export function selectPlural(count: number, singular: string, plural = `${singular}s`): string {
  return PLURAL_RULES.select(count) === 'one' ? singular : plural;
}

/** formatCount(3, 'analysis', 'analyses') is "3 analyses". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count.toLocaleString('en-GB')} ${selectPlural(count, singular, plural)}`;
}
