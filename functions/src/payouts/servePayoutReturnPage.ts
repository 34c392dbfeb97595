import { defineHttpEndpoint } from '../runtime/httpEndpoint';
import { renderWebPage } from '../runtime/renderWebPage';

const PAGE_BODY = `<main class="centered">
  <p>受け取り口座の状況は、アプリで確認できます。</p>
  <p lang="en">See the status of your payout account in the app.</p>
  <a class="button" href="ichizen://earnings">アプリに戻る / <span lang="en">Back to Ichizen</span></a>
</main>`;

/** Stripe returns only to an HTTPS address. This page leads from the browser back to Earnings. */
export const servePayoutReturnPage = defineHttpEndpoint({
  name: 'servePayoutReturnPage',
  handle: (_services, _request, response) => {
    response.type('html').send(renderWebPage('Ichizen', PAGE_BODY));
  },
});
