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
      // Must stay, because the `search_text` of stored messages has these spaces.
      .replace(CJK_CHARACTER, ' $& ')
  );
}
