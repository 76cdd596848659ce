/** Warns if `newValue` is at least `minFactor` times larger or smaller, as after a misplaced decimal point. */
export function getFactorWarning(
  noun: string,
  oldValue: number,
  newValue: number,
  minFactor: number,
): string | null {
  const factor = Math.max(newValue / oldValue, oldValue / newValue);
  if (!Number.isFinite(factor) || factor < minFactor) {
    return null;
  }
  const factorText = String(Number(factor.toPrecision(2)));
  return `This is ${newValue > oldValue ? `${factorText} times` : `1/${factorText} of`} the previous ${noun}. Check for a typing mistake.`;
}
