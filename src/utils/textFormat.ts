/** Replaces the spaces of a short `phrase` with no-break spaces, so that a line never ends inside it. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(' ', '\u00a0');
}
