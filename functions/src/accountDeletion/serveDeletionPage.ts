import { defineHttpEndpoint } from '../runtime/httpEndpoint';
import { renderWebPage } from '../runtime/renderWebPage';

/** The page that Google Play's listing links to, for people who no longer have the app. */
export const serveDeletionPage = defineHttpEndpoint({
  name: 'serveDeletionPage',
  handle: (services, _request, response) => {
    const body = renderPageBody(services.getOperatorEmail());
    response
      .type('html')
      .send(renderWebPage('Ichizen アカウントの削除 / Delete your account', body));
  },
});

function renderPageBody(operatorEmail: string): string {
  const contactLink = `<a href="mailto:${operatorEmail}">${operatorEmail}</a>`;
  return `
  <section>
    <h1>Ichizen アカウントの削除</h1>
    <p>アプリの「プロフィール」→「設定」→「アカウントを削除」から、いつでも削除できます。</p>
    <p>アプリを使えない場合は、登録したメールアドレスから ${contactLink} までご連絡ください。出金の手続き中は、完了後に削除できます。</p>
    <p><b>削除されるもの：</b>プロフィール、メールアドレス、投稿、写真、コメント、いいね、ランク、ポイント残高。通常は数分で完了します。</p>
    <p><b>残るもの：</b>ポイント・購入・応援・出金の記録。会計のため、アカウントとの結び付きをなくして保管します。</p>
  </section>
  <section lang="en">
    <h1>Delete your Ichizen account</h1>
    <p>In the app, open Profile → Settings → Delete account.</p>
    <p>Without the app, write to ${contactLink} from the account's e-mail address. A cash-out in progress must finish first.</p>
    <p><b>What goes:</b> your profile, e-mail address, posts, photos, comments, likes, rank and balances, usually within minutes.</p>
    <p><b>What stays:</b> records of points, purchases, tips and cash-outs, kept for accounting without a link to your account.</p>
  </section>`;
}
