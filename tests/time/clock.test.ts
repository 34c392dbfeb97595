import { getJstDate } from '@/domain/time/calendar';
import { addClockSync, clockStore, getNow, loadClockOffset } from '@/shared/time/clock';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const SERVER_TIME = new Date('2027-03-10T23:58:00+09:00');

function setDeviceTime(instant) {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(instant).getTime());
}

function sendRequest({ method = 'POST', onResponse = () => {} } = {}) {
  const fetchWithSync = addClockSync(async () => {
    onResponse();
    return new Response('', { headers: { date: SERVER_TIME.toUTCString() } });
  });
  return fetchWithSync('https://example.invalid', { method });
}

beforeEach(() => clockStore.setState({ offsetMs: 0 }));
afterEach(() => Date.now.mockRestore());

test.each([
  ['3 minutes fast', '2027-03-11T00:01:00+09:00'],
  ['a year fast', '2028-03-10T23:58:00+09:00'],
  ['a year slow', '2026-03-10T23:58:00+09:00'],
])("getNow returns the server's date on a device that is %s", async (_, deviceTime) => {
  setDeviceTime(deviceTime);

  await sendRequest();

  expect(getJstDate(getNow())).toBe('2027-03-10');
});

test('a response that a suspended app handles an hour later leaves a correct clock unchanged', async () => {
  const resumedAt = new Date('2027-03-11T00:58:00+09:00');
  setDeviceTime(SERVER_TIME);

  await sendRequest({ onResponse: () => setDeviceTime(resumedAt) });

  expect(getNow()).toEqual(resumedAt);
});

test('a GET response, which a cache can serve, leaves the clock unchanged', async () => {
  setDeviceTime('2027-04-01T12:00:00+09:00');

  await sendRequest({ method: 'GET' });

  expect(getJstDate(getNow())).toBe('2027-04-01');
});

test('loadClockOffset restores the correction after a restart', async () => {
  setDeviceTime('2028-03-10T23:58:00+09:00');
  await sendRequest();
  clockStore.setState({ offsetMs: 0 });

  await loadClockOffset();

  expect(getJstDate(getNow())).toBe('2027-03-10');
});
