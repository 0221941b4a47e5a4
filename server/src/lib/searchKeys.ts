import { quoteLexeme } from './search.ts';

/** `list_search_keys` takes this many characters from each position of a text, or as many as remain. */
const NGRAM_LENGTH = 5;
/** The n-grams of a query overlap by two characters, so that one spans each space between words. */
const NGRAM_STRIDE = 3;
/** A long term is looked up by its two rarest n-grams, and by a third if the sample lacks it. */
const MIN_QUERY_NGRAM_COUNT = 2;
export const MAX_QUERY_NGRAM_COUNT = 3;

/** N-grams that every text containing `term` has. A shorter term is returned whole, as a prefix. */
export function listRequiredNgrams(term: string): string[] {
  const characters = [...term];
  const lastIndex = Math.max(characters.length - NGRAM_LENGTH, 0);
  return characters
    .slice(0, lastIndex + 1)
    .map((_character, index) => characters.slice(index, index + NGRAM_LENGTH).join(''))
    .filter((_ngram, index) => index % NGRAM_STRIDE === 0 || index === lastIndex);
}

/** The index reads every entry of each n-gram, which for a frequent one costs more than it saves. */
export function selectRarestNgrams(ngrams: string[], sampleText: string): string[] {
  return ngrams
    .map((ngram) => ({ ngram, frequency: sampleText.split(ngram).length - 1 }))
    .sort((first, second) => first.frequency - second.frequency)
    .filter(({ frequency }, index) => frequency === 0 || index < MIN_QUERY_NGRAM_COUNT)
    .slice(0, MAX_QUERY_NGRAM_COUNT)
    .map(({ ngram }) => ngram);
}

/** A lexeme that starts with the placeholder for the segment. */
function formatKey(text: string): string {
  return quoteLexeme(`%1$s${text.replaceAll('%', '%%')}`);
}

function formatNgramKey(ngram: string): string {
  const isPrefix = [...ngram].length < NGRAM_LENGTH;
  return `${formatKey(` ${ngram}`)}${isPrefix ? ':*' : ''}`;
}

/**
 * A template for PostgreSQL's `format`. With a segment as its argument, it gives a tsquery for that
 * segment's rows that have all the n-grams of one of `ngramLists`.
 */
export function buildKeyQueryTemplate(
  ngramLists: string[][],
  companyId: string | undefined,
): string {
  const textQuery = ngramLists.map((ngrams) => ngrams.map(formatNgramKey).join(' & ')).join(' | ');
  return companyId === undefined ? textQuery : `(${textQuery}) & ${formatKey(`@${companyId}`)}`;
}
