/** Arabic, Persian, and the Indian scripts from Devanagari to Malayalam. */
const NATIVE_DIGIT = /[٠-٩۰-۹०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const FIRST_INDIC_CODE_POINT = 0x900;

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  // Zero is at offset 0 of a row of 16 code points in the Arabic block, and at offset 6 in the Indic blocks.
  return String((codePoint % 16) - (codePoint < FIRST_INDIC_CODE_POINT ? 0 : 6));
}

/** Replaces the digits of other scripts with 0 to 9. */
export function normalizeDigits(text: string): string {
  return text.replace(NATIVE_DIGIT, convertDigit);
}
