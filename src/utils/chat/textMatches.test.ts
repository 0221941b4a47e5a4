import { createExcerpt, splitMatches, type MatchPart } from './textMatches';

function markMatches(parts: MatchPart[]) {
  return parts.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

it.each([
  ['Fuse, another fuse', 'FUSE', '[Fuse], another [fuse]'],
  ['我家在上海东边', '上海', '我家在[上海]东边'],
  ['100 t is 100%', '100%', '100 t is [100%]'],
  ['İstanbul ㎥\nplant', 'plant', 'İstanbul ㎥\n[plant]'],
  ['Grade Ｃ３０', 'c30', 'Grade [Ｃ３０]'],
  ['👍 cafe\u0301', 'café', '👍 [cafe\u0301]'],
])('marks %s for the term %s', (text, term, expected) => {
  expect(markMatches(splitMatches(text, term))).toBe(expected);
});

it('begins an excerpt at a word shortly before a late match', () => {
  const parts = splitMatches(
    'The driver stopped at the gate and then replaced the blown fuse',
    'fuse',
  );

  expect(markMatches(createExcerpt(parts))).toBe('…and then replaced the blown [fuse]');
});
