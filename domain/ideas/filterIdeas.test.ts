import { EMPTY_IDEA_FILTER, filterIdeas } from './filterIdeas';

function listIds(filter, date = '2027-01-15') {
  return filterIdeas({ ...EMPTY_IDEA_FILTER, ...filter }, date).map(({ id }) => id);
}

test.each([
  [{ isInSeason: true }, 'shovel-snow', 'uchimizu'],
  [{ isInSeason: true }, 'kairanban', 'uchimizu'],
  [{ maxMinutes: 5 }, 'offer-seat', 'phone-call'],
  [{ isAtHome: true }, 'phone-call', 'offer-seat'],
  [{ isChildFriendly: true }, 'five-pieces', 'give-blood'],
  [{ category: 'elderly' }, 'heatwave-check', 'kairanban'],
  [{ category: 'elderly', isAtHome: true }, 'phone-call', 'heavy-shopping'],
])('filterIdeas with %j includes %s and excludes %s', (filter, includedId, excludedId) => {
  expect(listIds(filter)).toContain(includedId);
  expect(listIds(filter)).not.toContain(excludedId);
});

test("filterIdeas lists this season's ideas first and other seasons' last", () => {
  const ids = listIds({ category: 'helping' });

  expect([ids.at(0), ids.at(-1)]).toEqual(['shovel-snow', 'lend-umbrella']);
});
