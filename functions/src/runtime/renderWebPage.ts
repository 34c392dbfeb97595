import { renderSvg } from '@/domain/illustrations/illustration';
import { LOGO } from '@/domain/illustrations/marks';
import { WELCOME } from '@/domain/illustrations/welcome';
import type { Language } from '@/domain/users/settings';

interface PageOptions {
  language?: Language;
  /** Further elements of the document's head. */
  head?: string;
  /** Omits the Welcome picture above `body`. */
  hasOwnPicture?: boolean;
}

/** Wraps `body` in an HTML document with the app's logo and colours. It escapes no argument. */
export function renderWebPage(title: string, body: string, options: PageOptions = {}): string {
  const { language = 'ja', head = '', hasOwnPicture } = options;
  return `<!doctype html>
<html lang="${language}">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>
    body { max-width: 600px; margin: 0 auto; padding: 16px; background: #FFF7F9; color: #2A1622; font: 16px/1.7 system-ui; }
    section { margin-bottom: 16px; padding: 4px 20px; border: 1px solid #F2DAE4; border-radius: 20px; background: #FFF; }
    h1 { font-size: 22px; line-height: 1.4; word-break: keep-all; overflow-wrap: anywhere; }
    h2 { margin: 24px 0 0; font-size: 17px; }
    h2 + p { margin-top: 6px; }
    h1, a { color: #CE1A5E; }
    .brand { display: flex; align-items: center; gap: 8px; margin-bottom: 12px; color: #CE1A5E; font: italic 700 26px/1.4 Georgia, serif; }
    .welcome { margin-bottom: 16px; overflow: hidden; border-radius: 20px; }
    .welcome svg { display: block; width: 100%; height: auto; margin: -31% 0 -7%; }
    .centered { word-break: auto-phrase; text-align: center; }
    .button { display: inline-block; margin-top: 12px; padding: 14px 24px; border-radius: 16px; background: #CE1A5E; color: #FFF; font-weight: 700; text-decoration: none; }
  </style>
  ${head}
  <header class="brand">${renderSvg(LOGO, 32)}Ichizen</header>
  ${hasOwnPicture ? '' : `<div class="welcome">${renderSvg(WELCOME)}</div>`}
  ${body}
</html>`;
}
