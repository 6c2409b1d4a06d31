import Fraction from 'fraction.js';

/** The decimal that the number prints as. Fraction's own reading of a float is a nearby guess. */
export function exact(value: number): Fraction {
  if (Number.isInteger(value)) return new Fraction(value);
  const [digits = '0', exponent] = String(value).split('e');
  return exponent ? new Fraction(digits).mul(new Fraction(10).pow(Number(exponent))) : new Fraction(digits);
}

export const exactSum = (values: readonly Fraction[]): Fraction =>
  values.reduce((sum, value) => sum.add(value), new Fraction(0));

export const roundExact = (value: Fraction, places: number): number => value.round(places).valueOf();

/** Far wider than the error of a float sum, and far narrower than a printed digit. */
const DOUBT = 1e-4;

/** Rounds half up. The estimate decides, unless it lies so near a half that only the exact value can. */
export function roundHalfUp(estimate: number, places: number, exactValue: () => Fraction): number {
  const unit = 10 ** places;
  const scaled = estimate * unit;
  return Math.abs((scaled % 1) - 0.5) < DOUBT ? roundExact(exactValue(), places) : Math.round(scaled) / unit;
}

/** Clears the float noise from a sum or difference of decimals: 174.3 − 170 is 4.3, not 4.300000000000011. */
export const tidy = (value: number): number => Math.round(value * 1e8) / 1e8 + 0;

export function percentOf(part: number, whole: number): number {
  return whole > 0 ? roundHalfUp((part / whole) * 100, 1, () => exact(part).mul(100).div(exact(whole))) : 0;
}
