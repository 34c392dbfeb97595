import { buildExcerpt } from './excerpt';

test('buildExcerpt joins lines', () => {
  expect(buildExcerpt('Thank you!\n\nSee you.')).toBe('Thank you! See you.');
});

test('buildExcerpt does not split a grapheme', () => {
  expect(buildExcerpt(`${'あ'.repeat(78)}👨‍👩‍👧`)).toBe(`${'あ'.repeat(78)}…`);
});
