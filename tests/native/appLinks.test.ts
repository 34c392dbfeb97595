import { APP_LINK_SEGMENTS } from '@/domain/web/appLinks';
import { buildCalendarLink } from '@/domain/web/links';

let configuration;

beforeAll(() => {
  process.env.EXPO_PUBLIC_WEB_ORIGIN = 'https://ichizen.example.jp/';
  configuration = jest.requireActual('@/app.config');
});

test('the iOS app is associated with the web origin', () => {
  expect(configuration.ios.associatedDomains).toEqual(['applinks:ichizen.example.jp']);
});

test('the Android app verifies the paths of the Apple association file', () => {
  const data = APP_LINK_SEGMENTS.map((segment) => ({
    host: 'ichizen.example.jp',
    pathPrefix: `/${segment}/`,
  }));

  expect(configuration.android.intentFilters).toMatchObject([{ autoVerify: true, data }]);
});

test('a calendar link is not an app link', () => {
  const [, segment] = buildCalendarLink('', 'river').split('/');

  expect(APP_LINK_SEGMENTS).not.toContain(segment);
});
