import { splitLinks } from './textLinks';

it.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(www.example.com)', 'https://www.example.com'],
  ['Https://example.com/Mix_(C30)', 'https://example.com/Mix_(C30)'],
  ['看https://example.com，谢谢', 'https://example.com'],
  ['Mail ops@example.co.uk.', 'mailto:ops@example.co.uk'],
  ['Call +31 10 555 0142, please', 'tel:+31105550142'],
  ['Call +44 (0)20 7946 0958', 'tel:+442079460958'],
  ['Call (415) 555-0132.', 'tel:4155550132'],
  ['电话13800138000', 'tel:13800138000'],
])('links %s to %s, and keeps the text', (text, expectedUrl) => {
  const parts = splitLinks(text);

  expect(parts.flatMap(({ url }) => url ?? [])).toEqual([expectedUrl]);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

it.each([
  'Task T-270110-02',
  'On 2027-01-10 09:15',
  'Tracker 359586015829802',
  'At 51.9244201, 4.4777325',
  'Loads of 12 8 10 m³',
  'javascript:alert(1)',
])('leaves %s plain', (text) => {
  expect(splitLinks(text)).toEqual([{ text }]);
});
