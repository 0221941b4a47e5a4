const CJK_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;

/** Folds case and character width in JavaScript, so that search does not depend on the database's locale. */
export function foldSearchText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      // toLowerCase() yields a second form of two letters: the final sigma, and Turkish İ.
      .replaceAll('ς', 'σ')
      .replaceAll('i\u0307', 'i')
      // CJK words are often too short for a trigram. A character between spaces has its own.
      .replace(CJK_CHARACTER, ' $& ')
  );
}

/** How much of each word `list_word_pairs` keeps. */
const PAIRED_CHARACTER_COUNT = 4;

/** The results of `list_word_pairs` that every text containing `term` has. */
export function listRequiredWordPairs(term: string): string[] {
  const pieces = term.split(' ').map((piece) => [...piece]);
  // The first and the last piece may be parts of longer words.
  const words = pieces.filter(({ length }, index) =>
    index === 0 || index === pieces.length - 1 ? length >= PAIRED_CHARACTER_COUNT : length > 0,
  );
  const endings = words.map((word) => word.slice(-PAIRED_CHARACTER_COUNT).join(''));
  const beginnings = words.map((word) => word.slice(0, PAIRED_CHARACTER_COUNT).join(''));
  return beginnings.slice(1).map((beginning, index) => `${endings[index]} ${beginning}`);
}
