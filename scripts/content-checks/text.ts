/** Splits `text` into lowercase words and numbers. A decimal such as 0.55 is one token. */
export function tokenizeText(text: string): string[] {
  return text.toLowerCase().match(/\d+\.\d+|[\p{L}\p{N}]+/gu) ?? [];
}

/** Tests for `phrase` as a run of whole tokens, ignoring case and punctuation. */
export function containsPhrase(text: string, phrase: string): boolean {
  return ` ${tokenizeText(text).join(' ')} `.includes(` ${tokenizeText(phrase).join(' ')} `);
}
