import type { Size } from '../types/geometry';
import type { Preferences } from '../types/preferences';

export type Paper = NonNullable<Preferences['reportPaper']>;

/** In points. */
export const PAPER_SIZES: Record<Paper, Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** The regions that use US Letter, according to the Unicode CLDR. */
const LETTER_REGION = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)(-|$)/;

/** `locale` is a BCP 47 tag. */
export function getDefaultPaper(locale: string): Paper {
  return LETTER_REGION.test(locale) ? 'letter' : 'a4';
}
