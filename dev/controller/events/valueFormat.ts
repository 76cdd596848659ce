/** Never rounds, so that two different values never have the same text. */
export function formatNumber(value: number, minDecimalCount: number): string {
  const text = value.toFixed(minDecimalCount);
  return Number(text) === value ? text : String(value);
}

export function formatOnOff(isOn: boolean): string {
  return isOn ? 'On' : 'Off';
}
