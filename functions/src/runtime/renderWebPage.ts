import type { Language } from '@/domain/users/settings';

interface PageOptions {
  language?: Language;
  /** Further elements of the document's head. */
  head?: string;
}

/** Wraps `body` in an HTML document in the app's colours. It escapes no argument. */
export function renderWebPage(title: string, body: string, options: PageOptions = {}): string {
  const { language = 'ja', head = '' } = options;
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
    .centered { margin-top: 25vh; text-align: center; }
    .button { display: inline-block; margin-top: 12px; padding: 14px 24px; border-radius: 16px; background: #CE1A5E; color: #FFF; font-weight: 700; text-decoration: none; }
  </style>
  ${head}
  ${body}
</html>`;
}
