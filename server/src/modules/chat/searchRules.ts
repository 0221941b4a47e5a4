import { quoteLexeme } from '../../lib/search.ts';

const CJK_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;
/** `list_ngrams` returns this many characters from each position of a text, or as many as remain. */
const NGRAM_LENGTH = 5;
/** The n-grams of a query overlap by two characters, so that one spans each space between words. */
const NGRAM_STRIDE = 3;

/** Folds case and character width in JavaScript, so that search does not depend on the database's locale. */
export function foldSearchText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      // toLowerCase() yields a second form of two letters: the final sigma, and Turkish İ.
      .replaceAll('ς', 'σ')
      .replaceAll('i\u0307', 'i')
      // Must stay, because the `search_text` of stored messages has these spaces.
      .replace(CJK_CHARACTER, ' $& ')
  );
}

/** N-grams that every text containing `term` has. */
function listRequiredNgrams(term: string): string[] {
  const characters = [...term];
  const lastIndex = characters.length - NGRAM_LENGTH;
  return characters
    .slice(0, lastIndex + 1)
    .map((_character, index) => characters.slice(index, index + NGRAM_LENGTH).join(''))
    .filter((_ngram, index) => index % NGRAM_STRIDE === 0 || index === lastIndex);
}

/** A lexeme that starts with the placeholder for the segment. */
function formatKey(text: string): string {
  return quoteLexeme(`%1$s${text.replaceAll('%', '%%')}`);
}

/**
 * A template for PostgreSQL's `format`. With a segment as its argument, it gives a tsquery that
 * `list_search_keys` satisfies for each of that segment's messages that contain `term`.
 */
export function buildKeyQueryTemplate(term: string, companyId: string | undefined): string {
  const textKeys =
    [...term].length < NGRAM_LENGTH
      ? [`${formatKey(` ${term}`)}:*`]
      : listRequiredNgrams(term).map((ngram) => formatKey(` ${ngram}`));
  const companyKeys = companyId === undefined ? [] : [formatKey(`@${companyId}`)];
  return [...textKeys, ...companyKeys].join(' & ');
}
