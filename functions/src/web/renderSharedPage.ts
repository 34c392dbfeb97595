import { renderSvg } from '@/domain/illustrations/illustration';
import { SCENES } from '@/domain/illustrations/scenes';
import { WELCOME } from '@/domain/illustrations/welcome';
import { escapeHtml } from '@/domain/text/escapeHtml';
import type { Language } from '@/domain/users/settings';
import { renderWebPage } from '../runtime/renderWebPage';
import type { ServerServices } from '../runtime/services';
import type { AppLinkConfiguration } from './appLinkConfiguration';
import { PREVIEW_FILE_NAME, PREVIEW_SIZE } from './previewImage';
import type { SharedPage } from './sharedPage';
import { WEB_TEXTS } from './webTexts';

interface PageContext {
  /** The app's route without a leading slash, such as `post/<id>`. It needs no escaping. */
  route: string;
  language: Language;
}

const STYLE = `<style>
  .shared { margin-bottom: 0; padding: 0; overflow: hidden; }
  .shared > div:last-child { padding: 6px 18px; overflow-wrap: anywhere; }
  .shared p, .shared h1 { margin: 10px 0; }
  .shared h1 { word-break: normal; word-break: auto-phrase; }
  .photos { display: flex; flex-wrap: wrap; gap: 2px; }
  .photos img { flex: 1 1 30%; min-width: 0; height: 132px; object-fit: cover; }
  .photos img:first-child { flex-basis: 100%; height: auto; aspect-ratio: 4 / 3; }
  .scene { padding: 4px 20px 8px; background: var(--panel); }
  .scene svg { display: block; max-width: 100%; height: auto; margin: 0 auto; }
  .cover svg { display: block; width: 100%; height: auto; margin-top: -30%; }
  .user-text { white-space: pre-wrap; unicode-bidi: plaintext; overflow: hidden; }
  .details { color: var(--text-muted); font-size: 14px; }
  .tag { width: fit-content; padding: 4px 12px; border-radius: 16px; background: var(--panel); color: var(--primary); font-size: 14px; font-weight: 700; }
  .app-links, .cover + div { text-align: center; word-break: auto-phrase; }
  .app-links .button { display: block; }
  .app-links p { margin: 16px 0 0; }
  .store { display: inline-block; padding: 10px 14px; font-weight: 700; }
</style>`;

export function renderSharedPage(
  services: ServerServices,
  page: SharedPage,
  context: PageContext,
): string {
  const pageUrl = `${services.getWebOrigin()}/${context.route}`;
  const { formatPhotoLabel } = WEB_TEXTS[context.language];
  const photos = page.photoUrls.map(
    (_, index) => `<img src="${pageUrl}/${index}.webp" alt="${formatPhotoLabel(index + 1)}">`,
  );
  const picture =
    photos.length > 0
      ? `<div class="photos">${photos.join('')}</div>`
      : `<div class="scene">${renderSvg(SCENES[page.scene], 240)}</div>`;
  return renderDocument(services, context, {
    ...page,
    imageUrl: `${pageUrl}/${PREVIEW_FILE_NAME}`,
    body: `${picture}<div>${page.body}</div>`,
  });
}

/** It depends on `context` alone, so it does not reveal whether the route's target exists. */
export function renderNeutralPage(services: ServerServices, context: PageContext): string {
  const { tagline, introduction } = WEB_TEXTS[context.language];
  return renderDocument(services, context, {
    title: `Ichizen – ${tagline}`,
    description: introduction,
    imageUrl: `${services.getWebOrigin()}/${PREVIEW_FILE_NAME}`,
    body: `<div class="cover">${renderSvg(WELCOME)}</div><div><h1>${tagline}</h1><p>${introduction}</p></div>`,
  });
}

function renderDocument(
  services: ServerServices,
  context: PageContext,
  content: Pick<SharedPage, 'title' | 'description' | 'body'> & { imageUrl: string },
): string {
  const { route, language } = context;
  const openGraph = {
    type: 'website',
    site_name: 'Ichizen',
    locale: WEB_TEXTS[language].locale,
    url: `${services.getWebOrigin()}/${route}`,
    title: content.title,
    description: content.description,
    image: content.imageUrl,
    'image:type': 'image/jpeg',
    'image:width': PREVIEW_SIZE.width,
    'image:height': PREVIEW_SIZE.height,
  };
  const head = [
    '<meta name="robots" content="noindex">',
    '<meta name="twitter:card" content="summary_large_image">',
    ...Object.entries(openGraph).map(
      ([name, value]) => `<meta property="og:${name}" content="${escapeHtml(String(value))}">`,
    ),
    STYLE,
  ].join('\n');
  const appLinks = renderAppLinks(services.getAppLinkConfiguration(), context);
  const body = `<section class="shared">${content.body}</section>${appLinks}`;
  return renderWebPage(escapeHtml(content.title), body, { language, head, hasOwnPicture: true });
}

/** The button uses the app's scheme, because a universal link to the same origin stays in the browser. */
function renderAppLinks(
  { appUrlPrefix, ios, android }: AppLinkConfiguration,
  { route, language }: PageContext,
): string {
  const { openApp, getApp } = WEB_TEXTS[language];
  const storeLinks = [
    ios.appStoreId &&
      `<a class="store" href="https://apps.apple.com/app/id${ios.appStoreId}">App Store</a>`,
    android.packageName &&
      `<a class="store" href="https://play.google.com/store/apps/details?id=${android.packageName}">Google Play</a>`,
  ].join('');
  return `<nav class="app-links">
    <a class="button" href="${appUrlPrefix}${route}">${openApp}</a>
    ${storeLinks && `<p class="details">${getApp}</p>${storeLinks}`}
  </nav>`;
}
