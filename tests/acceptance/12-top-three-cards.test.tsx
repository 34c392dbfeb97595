import { fireEvent, screen, within } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { MEDAL_COLORS } from '@/shared/theme/medalColors';
import { launchApp } from '../support/app/launchApp';
import { createRankedUser } from '../support/ranking';

test('the top three of four ranked users appear on gold, silver and bronze cards in that order', async () => {
  const user = await createRankedUser({ displayName: 'Aoi', points: 10 });
  await createRankedUser({ displayName: 'Mei', points: 30 });
  await createRankedUser({ displayName: 'Takeshi', points: 40 });
  await createRankedUser({ displayName: 'Kenji', points: 20 });
  await launchApp({ user });

  fireEvent.press(await screen.findByRole('tab', { name: 'Ranking' }));

  const entries = await screen.findAllByRole('link', { name: /\d+ points$/ });
  expect(entries.map((entry) => entry.props.accessibilityLabel)).toEqual([
    'Gold, 1st, Takeshi, Rank C, 40 points',
    'Silver, 2nd, Mei, Rank C, 30 points',
    'Bronze, 3rd, Kenji, Rank C, 20 points',
    '4th, Aoi, Rank C, 10 points',
  ]);
  const { gold, silver, bronze } = MEDAL_COLORS;
  expect(
    entries.map((entry) => within(entry).UNSAFE_queryByType(LinearGradient)?.props.colors),
  ).toEqual([gold.gradient, silver.gradient, bronze.gradient, undefined]);
});
