import { defineHttpEndpoint } from '../runtime/httpEndpoint';

const RETURN_PAGE = `<!doctype html>
<html lang="ja">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Ichizen</title>
  <style>
    body { margin: 25vh 24px 0; background: #FFF7F9; color: #2A1622; font: 16px/1.6 system-ui; text-align: center; }
    a { display: inline-block; margin-top: 12px; padding: 14px 24px; border-radius: 16px; background: #CE1A5E; color: #FFF; font-weight: 700; text-decoration: none; }
  </style>
  <p>受け取り口座の状況は、アプリで確認できます。</p>
  <p lang="en">See the status of your payout account in the app.</p>
  <a href="ichizen://earnings">アプリに戻る / <span lang="en">Back to Ichizen</span></a>
</html>`;

/** Stripe returns only to an HTTPS address. This page leads from the browser back to Earnings. */
export const servePayoutReturnPage = defineHttpEndpoint({
  name: 'servePayoutReturnPage',
  handle: (_services, _request, response) => {
    response.type('html').send(RETURN_PAGE);
  },
});
