import { CODE_LIFETIME_MINUTES, type CodeRequest } from '@/domain/auth/emailCode';
import type { Mail } from '../mail/mailer';

const TEXTS = {
  en: {
    subject: 'Your Ichizen code: ',
    signIn: 'Enter this code in the app to sign in to Ichizen.',
    link: 'Enter this code in the app to link this address to your Ichizen account.',
    validity: `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Never share it: Ichizen will not ask you for it.`,
    unrequested: 'If you did not ask for a code, you can ignore this e-mail.',
    tagline: 'One good deed a day',
  },
  ja: {
    subject: '【Ichizen】認証コード：',
    signIn: 'Ichizenにログインするには、次の認証コードをアプリに入力してください。',
    link: 'このメールアドレスをIchizenのアカウントに登録するには、次の認証コードをアプリに入力してください。',
    validity: `コードは${CODE_LIFETIME_MINUTES}分間、1回だけ有効です。誰にも教えないでください。運営からお尋ねすることもありません。`,
    unrequested: 'お心当たりのない場合は、このメールを破棄してください。',
    tagline: '一日一善',
  },
};

interface CodeMailFields extends CodeRequest {
  code: string;
  purpose: 'signIn' | 'link';
}

/** The content includes no text from the user, so nothing in it needs escaping. */
export function buildCodeMail({ email, language, code, purpose }: CodeMailFields): Mail {
  const { subject, validity, unrequested, tagline, [purpose]: instruction } = TEXTS[language];
  return {
    to: email,
    subject: `${subject}${code}`,
    text: [instruction, code, validity, unrequested, `Ichizen | ${tagline}`].join('\n\n'),
    // Mail clients support tables and inline styles most reliably.
    html: `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Ichizen</title></head>
<body style="margin:0;padding:24px 12px;background:#FFF7F9;font-family:-apple-system,'Hiragino Sans',Meiryo,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;text-align:center;word-break:auto-phrase">
<tr><td style="padding:22px;border-radius:20px 20px 0 0;background:#CE1A5E;color:#FFFFFF">
<div style="font:italic bold 30px Georgia,serif">Ichizen</div>
<div style="margin-top:4px;font-size:13px">${tagline}</div>
</td></tr>
<tr><td style="padding:26px 22px;border:1px solid #F2DAE4;border-top:0;border-radius:0 0 20px 20px;background:#FFFFFF">
<p style="margin:0;color:#2A1622;font-size:16px;line-height:24px">${instruction}</p>
<p style="margin:20px 0;padding:16px 0 16px 8px;border-radius:14px;background:#FFEBF1;color:#CE1A5E;font-size:34px;font-weight:bold;letter-spacing:8px">${code}</p>
<p style="margin:0;color:#755D6B;font-size:14px;line-height:21px">${validity}</p>
</td></tr>
<tr><td style="padding:16px;color:#755D6B;font-size:13px;line-height:19px">${unrequested}</td></tr>
</table>
</body>
</html>`,
  };
}
