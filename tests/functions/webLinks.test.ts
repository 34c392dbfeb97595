import { server } from '../support/server';
import { fetchHtml, MAX_PAGE_BYTES, requestPath } from '../support/webServer';

test.each([
  ['/', ''],
  ['/user/aoi', 'user/aoi'],
  ['/post/%22%3E', ''],
  ['/constructor/aoi', ''],
])(
  '%s is the neutral page, which opens the route "%s" and links to the stores',
  async (path, route) => {
    const html = await fetchHtml(path);

    expect(html).toContain(
      `href="${server.getAppLinkConfiguration().appUrlPrefix}${route}">Open in Ichizen`,
    );
    expect(html).toMatch(/apps\.apple\.com.*play\.google\.com/);
    expect(Buffer.byteLength(html)).toBeLessThanOrEqual(MAX_PAGE_BYTES);
  },
);

test('the Apple association file names the app and its paths', async () => {
  const { applinks } = await (await requestPath('/.well-known/apple-app-site-association')).json();

  expect(applinks.details).toEqual([
    {
      appIDs: ['DEVTEAM000.jp.ichizen.dev'],
      components: [{ '/': '/post/*' }, { '/': '/event/*' }, { '/': '/user/*' }],
    },
  ]);
});

test('the Android association file names the app and its certificate', async () => {
  const [{ target }] = await (await requestPath('/.well-known/assetlinks.json')).json();

  expect(target).toMatchObject({
    package_name: 'jp.ichizen.dev',
    sha256_cert_fingerprints: ['00:11:22'],
  });
});
