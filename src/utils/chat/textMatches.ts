const EXCERPT_LEAD_LENGTH = 30;

export interface MatchPart {
  text: string;
  isMatch: boolean;
}

/** Folds as the server's search does, so that each result has a highlight. */
function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replaceAll('ς', 'σ').replaceAll('i\u0307', 'i');
}

/** Splits `text` at the literal occurrences of `term`, ignoring case and character width. */
export function splitMatches(text: string, term: string): MatchPart[] {
  const foldedTerm = foldText(term);
  if (foldedTerm === '') return [{ text, isMatch: false }];

  // Folding can change a character's length, so each is folded with its combining marks.
  const characters = text.match(/[^][\u0300-\u036f\u3099\u309a\uff9e\uff9f]*/gu) ?? [];
  const foldedCharacters = characters.map(foldText);
  const matchMask = foldedCharacters
    .join('')
    .split(foldedTerm)
    .map((gap) => '0'.repeat(gap.length))
    .join('1'.repeat(foldedTerm.length));

  const parts: MatchPart[] = [];
  let offset = 0;
  characters.forEach((character, index) => {
    const endOffset = offset + (foldedCharacters[index]?.length ?? 0);
    const isMatch = matchMask.slice(offset, endOffset).includes('1');
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === isMatch) lastPart.text += character;
    else parts.push({ text: character, isMatch });
    offset = endOffset;
  });
  return parts;
}

/** Shortens the text before the first match, so that the match is on the first line. */
export function createExcerpt(parts: MatchPart[]): MatchPart[] {
  const [lead, ...otherParts] = parts;
  if (!lead || lead.isMatch || otherParts.length === 0) return parts;
  const characters = Array.from(lead.text);
  if (characters.length <= EXCERPT_LEAD_LENGTH) return parts;
  const text = characters
    .slice(-EXCERPT_LEAD_LENGTH)
    .join('')
    .replace(/^\S* (?=\S)/, '');
  return [{ text: `…${text}`, isMatch: false }, ...otherParts];
}
