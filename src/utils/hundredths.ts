import sumBy from 'lodash-es/sumBy';

export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

export function fromHundredths(hundredths: number): number {
  return hundredths / 100;
}

/** Adds values of at most 2 decimals without binary rounding error. */
export function sumDecimals(values: number[]): number {
  return fromHundredths(sumBy(values, toHundredths));
}

export function roundToHundredths(value: number): number {
  return fromHundredths(toHundredths(value));
}
