import { renderSvg } from '@/domain/illustrations/illustration';
import { LOGO } from '@/domain/illustrations/marks';
import { WELCOME } from '@/domain/illustrations/welcome';
import { WORDMARK } from '@/domain/illustrations/wordmark';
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
    :root { color-scheme: light dark; --canvas: #FFF7F9; --surface: #FFFFFF; --panel: #FFEBF1; --border: #F2DAE4; --text: #2A1622; --text-muted: #755D6B; --primary: #CE1A5E; --on-primary: #FFFFFF; }
    @media (prefers-color-scheme: dark) {
      :root { --canvas: #181017; --surface: #251A23; --panel: #32242F; --border: #3D2C39; --text: #FBEFF4; --text-muted: #B9A3B0; --primary: #FF7AA8; --on-primary: #2B0A17; }
    }
    body { max-width: 600px; margin: 0 auto; padding: 16px; background: var(--canvas); color: var(--text); font: 16px/1.6 system-ui; text-wrap: pretty; }
    section { margin-bottom: 16px; padding: 4px 20px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
    h1 { font-size: 22px; line-height: 1.35; text-wrap: balance; word-break: keep-all; overflow-wrap: anywhere; }
    h2 { margin: 24px 0 0; font-size: 17px; }
    h2 + p { margin-top: 6px; }
    a, .brand { color: var(--primary); }
    .brand { display: flex; align-items: center; gap: 8px; margin-bottom: 16px; }
    .brand path { fill: currentColor; }
    .welcome { margin-bottom: 16px; overflow: hidden; border-radius: 20px; }
    .welcome svg { display: block; width: 100%; height: auto; margin: -31% 0 -7%; }
    .centered { word-break: auto-phrase; text-align: center; }
    .button { display: inline-block; margin-top: 12px; padding: 14px 24px; border-radius: 16px; background: var(--primary); color: var(--on-primary); font-weight: 700; text-decoration: none; }
  </style>
  ${head}
  <div class="brand" role="img" aria-label="Ichizen">${renderSvg(LOGO, 32)}${renderSvg(WORDMARK, 90)}</div>
  ${hasOwnPicture ? '' : `<div class="welcome">${renderSvg(WELCOME)}</div>`}
  ${body}
</html>`;
}
