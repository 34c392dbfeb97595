import type { GroupEvent } from '@/domain/events/event';
import { renderSvg } from '@/domain/illustrations/illustration';
import { SCENES } from '@/domain/illustrations/scenes';
import { escapeHtml } from '@/domain/text/escapeHtml';
import { measureText } from '@/domain/text/userText';
import { renderQrCodeSvg } from '@/domain/web/qrCode';
import { i18n } from '@/shared/i18n/i18n';
import { A4_PAGE } from '@/shared/services/fileSharer/fileSharer';
import { CATEGORY_COLORS } from '@/shared/theme/categoryColors';
import { LIGHT_COLORS } from '@/shared/theme/tokens';
import { formatEventAddress, formatEventSchedule } from '../services/eventLabels';

// A longer title needs smaller type to stay within three lines.
const MAX_LARGE_TITLE_LENGTH = 24;

interface Poster {
  event: GroupEvent;
  hostName: string;
  /** The event's web page. */
  url: string;
}

/** Renders one A4 page. The description takes the remaining height, and the web page has all of it. */
export function renderPosterHtml({ event, hostName, url }: Poster): string {
  const { t, language } = i18n;
  const { title, capacity, groupName } = event;
  const capacityText = capacity !== null && t('events.poster.capacity', { count: capacity });
  return `<!doctype html>
<html lang="${language}">
  <meta charset="utf-8">
  <title>${escapeHtml(title)}</title>
  <style>${renderStylesheet(event)}</style>
  <main>
    <header>
      ${renderSvg(SCENES[event.category])}
      <p>${t('events.poster.headline')}</p>
    </header>
    <h1>${escapeHtml(title)}</h1>
    <dl>
      <dt>${t('events.poster.when')}</dt>
      <dd class="when">${formatEventSchedule(event)}</dd>
      <dt>${t('events.poster.where')}</dt>
      <dd>${escapeHtml(event.place.label)}<small>${escapeHtml(formatEventAddress(event))}</small></dd>
      <dt>${t('events.hostRole')}</dt>
      <dd>${escapeHtml(groupName ?? hostName)}${capacityText ? `<small>${capacityText}</small>` : ''}</dd>
    </dl>
    <p class="description">${escapeHtml(event.description)}</p>
    <footer>
      <div class="code">${renderQrCodeSvg(url)}</div>
      <div><h2>${t('events.poster.scanTitle')}</h2><p>${t('events.poster.scanMessage')}</p><small>${escapeHtml(url)}</small></div>
    </footer>
  </main>
</html>`;
}

/** Sizes are relative to the page's width, because the platforms' printers differ in scale. */
function renderStylesheet({ category, title }: GroupEvent): string {
  const { foreground, background } = CATEGORY_COLORS[category];
  return `
    @page { size: A4; margin: ${A4_PAGE.margin}pt; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    main { display: flex; flex-direction: column; height: 145vw; overflow: hidden; color: ${LIGHT_COLORS.text}; font: 2.8vw/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
    header { position: relative; padding-top: 3vw; border-radius: 4vw; background: ${background}; }
    header svg { display: block; width: 54vw; height: 36vw; margin: 0 auto; }
    header p { position: absolute; top: 3vw; left: 3vw; padding: 0.8vw 2.6vw; border-radius: 4vw; background: ${foreground}; color: #FFF; font-weight: 700; }
    h1 { margin: 3.5vw 0 3vw; font-size: ${measureText(title) > MAX_LARGE_TITLE_LENGTH ? 4.8 : 7.6}vw; line-height: 1.2; word-break: auto-phrase; }
    dl { display: grid; grid-template-columns: auto 1fr; gap: 1.8vw 3vw; align-items: baseline; }
    dt { padding: 0.5vw 2.4vw; border-radius: 3vw; background: ${background}; color: ${foreground}; font-weight: 700; text-align: center; white-space: nowrap; }
    dd { font-size: 3.6vw; font-weight: 700; line-height: 1.3; }
    dd.when { color: ${LIGHT_COLORS.primary}; font-size: 4.4vw; }
    small { display: block; color: ${LIGHT_COLORS['text-muted']}; font-size: 2.6vw; font-weight: 400; }
    .description { flex: 1; font-size: 3.3vw; min-height: 0; margin: 3vw 0; overflow: hidden; white-space: pre-line; columns: 100vw; column-fill: auto; }
    footer { display: flex; align-items: center; gap: 3vw; padding: 1.5vw 3vw 1.5vw 1.5vw; border: 0.4vw solid ${LIGHT_COLORS.primary}; border-radius: 4vw; word-break: auto-phrase; }
    footer h2 { color: ${LIGHT_COLORS.primary}; font-size: 4vw; }
    footer small { margin-top: 1vw; font-size: 1.8vw; }
    .code { flex: none; width: 27vw; height: 27vw; }`;
}
