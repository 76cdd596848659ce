const SYMBOLS: Record<string, string> = { '−': '-', '٫': '.', '。': '.', '٪': '%' };

/** Converts the digits and number symbols of any keyboard to ASCII. NFKC alone would turn 3² into 32. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[！-～]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(/[−٫。٪]/g, (symbol) => SYMBOLS[symbol] ?? symbol)
    .replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}

/** Unicode encodes each script's digits consecutively, from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let precedingDigitCount = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - precedingDigitCount - 1))) {
    precedingDigitCount += 1;
  }
  return precedingDigitCount % 10;
}
