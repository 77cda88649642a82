import type { Month } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';
import { ru } from 'date-fns/locale/ru';
import { tr } from 'date-fns/locale/tr';

import { listIntegers } from '@/math/arrays';
import { normalizeText } from './normalizeText';

/** Hevy writes months in the language of the app. No name means two months in these languages. */
const LOCALES = [enUS, de, es, fr, it, nl, pl, pt, ru, tr];
const MIN_PREFIX_LENGTH = 3;

/** Maps each name and each of its prefixes to its month, or to null when two months share it. */
function createMonthIndex(): Map<string, number | null> {
  const monthsByPrefix = new Map<string, number | null>();
  for (const month of listIntegers(1, 12)) {
    const names = LOCALES.flatMap(({ localize }) =>
      (['wide', 'abbreviated'] as const).flatMap((width) =>
        (['formatting', 'standalone'] as const).map((context) =>
          normalizeText(localize.month((month - 1) as Month, { width, context })),
        ),
      ),
    );
    for (const name of names) {
      for (const length of listIntegers(MIN_PREFIX_LENGTH, name.length)) {
        const prefix = name.slice(0, length);
        const storedMonth = monthsByPrefix.get(prefix);
        monthsByPrefix.set(
          prefix,
          storedMonth === undefined || storedMonth === month ? month : null,
        );
      }
    }
  }
  return monthsByPrefix;
}

let monthIndex: Map<string, number | null> | undefined;

/** Returns the month from 1 to 12, or null. */
export function parseMonthName(name: string): number | null {
  monthIndex ??= createMonthIndex();
  return monthIndex.get(normalizeText(name)) ?? null;
}
