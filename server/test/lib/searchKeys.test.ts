import { describe, expect, it } from 'vitest';
import { selectRarestNgrams } from '../../src/lib/searchKeys.ts';

describe('selectRarestNgrams', () => {
  const NGRAMS = ['truck', 'ck is', 'is la', ' late'];

  it('keeps the two rarest when the sample has them all', () => {
    const sampleText = 'truck is late, truck late, truck is here, truck late';

    expect(selectRarestNgrams(NGRAMS, sampleText)).toEqual(['is la', 'ck is']);
  });

  it('keeps three that the sample lacks', () => {
    expect(selectRarestNgrams(NGRAMS, 'truck')).toEqual(['ck is', 'is la', ' late']);
  });
});
