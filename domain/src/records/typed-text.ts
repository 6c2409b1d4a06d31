const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;

/**
 * Reads a number as people type it: full-width, with stray spaces, or with the 。 and ー of a Japanese keyboard.
 * Blank is null; anything else that is no plain decimal is NaN.
 */
export function parseTypedNumber(typed: string): number | null {
  const text = typed
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace('。', '.')
    .replace(/^[−ー]/, '-');
  if (text === '') return null;
  // Adding 0 turns a typed "-0" into 0.
  return PLAIN_NUMBER.test(text) || GROUPED_NUMBER.test(text) ? Number(text.replaceAll(',', '')) + 0 : Number.NaN;
}

/** Two names are the same name when their keys are equal: width, case and spaces do not count. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}
