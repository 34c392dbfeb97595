import { escapeHtml } from '@/domain/text/escapeHtml';
import type { ReceivedMail } from './mailbox';

const MAX_MAIL_COUNT = 20;

export function renderInboxPage(mails: ReceivedMail[]): string {
  const articles = mails.slice(-MAX_MAIL_COUNT).reverse().map(renderMail).join('');
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Ichizen dev inbox</title>
<style>
  body { max-width: 560px; margin: 24px auto; padding: 0 12px; font: 15px system-ui, sans-serif }
  h2 { margin: 28px 0 0; font-size: 17px }
  iframe { box-sizing: border-box; width: 100%; height: 520px; border: 1px solid #ddd; border-radius: 12px }
</style>
<h1>Ichizen dev inbox</h1>
<p>Newest first. <a href="/">Reload</a></p>
${articles || '<p>No mail yet. Ask for a code in the app.</p>'}
</html>`;
}

function renderMail({ recipients, subject, html }: ReceivedMail): string {
  return `<h2>${escapeHtml(subject)}</h2>
<p>To ${escapeHtml(recipients.join(', '))}</p>
<iframe sandbox title="Mail" srcdoc="${escapeHtml(html)}"></iframe>`;
}
