import { placeInputSchema } from './placeInput';
import { searchPlaces } from './searchPlaces';

const [STATION] = searchPlaces('奈良井駅');

function parsePlace(fields) {
  return placeInputSchema.safeParse({ label: null, landmark: null, isNearby: false, ...fields });
}

test.each([
  ['a bundled landmark', { landmark: { ...STATION } }],
  ['a label alone', { label: 'Kugenuma Beach' }],
  ['a label of 40 graphemes', { landmark: STATION, label: '𠮷'.repeat(40) }],
])('placeInputSchema accepts %s', (_, fields) => {
  expect(parsePlace(fields).data).toMatchObject(fields);
});

test.each([
  ['a position beside a landmark', { landmark: { ...STATION, lat: STATION.lat + 0.0001 } }],
  ['a renamed landmark', { landmark: { ...STATION, station: 'My house' } }],
  ['neither a landmark nor a label', {}],
  ['an invisible label', { label: '\u200b ' }],
  ['a label of 41 graphemes', { label: '𠮷'.repeat(41) }],
])('placeInputSchema rejects %s', (_, fields) => {
  expect(parsePlace(fields).success).toBe(false);
});
