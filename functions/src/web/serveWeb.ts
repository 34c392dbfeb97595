import { idSchema } from '@/domain/documents';
import type { PhotoVariant } from '@/domain/media/photos';
import { APP_LINK_SEGMENTS, type AppLinkSegment } from '@/domain/web/appLinks';
import { WEB_FUNCTION_NAME } from '@/domain/web/webOrigin';
import { z } from 'zod';
import { fetchPhotoBytes, fetchUpload, PHOTO_CONTENT_TYPE } from '../media/uploads';
import { defineHttpEndpoint } from '../runtime/httpEndpoint';
import type { ServerServices } from '../runtime/services';
import { ASSOCIATION_FILE_BUILDERS } from './associationFiles';
import { loadEventPage } from './loadEventPage';
import { loadPostPage } from './loadPostPage';
import { PREVIEW_FILE_NAME, renderPhotoPreview, renderScenePreview } from './previewImage';
import { renderNeutralPage, renderSharedPage } from './renderSharedPage';
import type { PageLoader, SharedPage } from './sharedPage';

const PAGE_LOADERS: Partial<Record<AppLinkSegment, PageLoader>> = {
  post: loadPostPage,
  event: loadEventPage,
};

const RESPONSE_HEADERS = {
  // A page and its photos must be unavailable as soon as sharing ends.
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "script-src 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

const targetSchema = z.object({ segment: z.enum(APP_LINK_SEGMENTS), id: idSchema });
const PHOTO_PATH = /\/(\d)\.webp$/;
const CALENDAR_PATH = /^\/calendar\/([^/]+)\.ics$/;

/** Serves `/<segment>/<id>` with its pictures, events' calendar files, and the association files. */
export const serveWeb = defineHttpEndpoint({
  name: WEB_FUNCTION_NAME,
  handle: async (services, request, response) => {
    const { path } = request;
    const buildFile = ASSOCIATION_FILE_BUILDERS.get(path);
    if (buildFile) return void response.json(buildFile(services.getAppLinkConfiguration()));

    const [, segment, id] = path.replace(CALENDAR_PATH, '/event/$1').split('/');
    const target = targetSchema.safeParse({ segment, id }).data;
    const route = target ? `${target.segment}/${target.id}` : '';
    const language = request.acceptsLanguages('ja', 'en') === 'ja' ? 'ja' : 'en';
    const pageUrl = `${services.getWebOrigin()}/${route}`;
    const page =
      target &&
      (await PAGE_LOADERS[target.segment]?.(services, { id: target.id, language, pageUrl }));
    const photoIndex = PHOTO_PATH.exec(path)?.[1];

    response.set(RESPONSE_HEADERS);
    if (path.endsWith(`/${PREVIEW_FILE_NAME}`)) {
      response.type('jpeg').send(await renderPreview(services, page));
    } else if (photoIndex) {
      const photo = await fetchPhoto(services, page?.photoUrls[Number(photoIndex)], 'card');
      if (photo) response.type(PHOTO_CONTENT_TYPE).send(photo);
      else response.sendStatus(404);
    } else if (page?.calendarFile && CALENDAR_PATH.test(path)) {
      response.type('ics').send(page.calendarFile);
    } else if (page) {
      response.type('html').send(renderSharedPage(services, page, { route, language }));
    } else {
      response.type('html').send(renderNeutralPage(services, { route, language }));
    }
  },
});

async function renderPreview(services: ServerServices, page?: SharedPage | null): Promise<Buffer> {
  const cover = await fetchPhoto(services, page?.photoUrls[0], 'full');
  return cover ? renderPhotoPreview(cover) : renderScenePreview(page?.scene ?? 'litter');
}

async function fetchPhoto(
  services: ServerServices,
  url: string | undefined,
  variant: PhotoVariant,
): Promise<Buffer | undefined> {
  const upload = url === undefined ? undefined : await fetchUpload(services, url);
  return upload && fetchPhotoBytes(services, upload, variant);
}
