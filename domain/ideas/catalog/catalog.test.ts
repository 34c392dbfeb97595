import { CATEGORIES } from '../../posts/categories';
import { postContentSchema } from '../../posts/postInput';
import { IDEAS } from '.';

test.each(CATEGORIES)('IDEAS has at least eight ideas for %s', (category) => {
  expect(IDEAS.filter((idea) => idea.category === category).length).toBeGreaterThanOrEqual(8);
});

test('IDEAS has unique ids', () => {
  expect(new Set(IDEAS.map(({ id }) => id)).size).toBe(IDEAS.length);
});

test.each(['en', 'ja'])('every idea fills in a valid post in %s', (language) => {
  const schema = postContentSchema.pick({ category: true, text: true, minutes: true });

  const invalidIdeas = IDEAS.filter(
    (idea) => !schema.safeParse({ ...idea, text: idea[language].postText }).success,
  );

  expect(invalidIdeas).toEqual([]);
});
