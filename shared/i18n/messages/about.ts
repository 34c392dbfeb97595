import { defineMessages } from '../defineMessages';

export const about = defineMessages({
  en: {
    title: 'About Ichizen',
    nameOrigin: 'Named after the saying ichinichi ichizen: one good deed a day.',
    version: 'Version {{version}}',
    documents: {
      guidelines: 'Community Guidelines',
      terms: 'Terms of Use',
      privacy: 'Privacy Policy',
    },
    consent:
      'By continuing you accept the <terms>Terms</terms> and <privacy>Privacy Policy</privacy>.',
    operator: 'Operated by {{name}}',
    contact: 'Contact us',
    noMailApp: 'No mail app is set up. Write to {{email}}.',
  },
  ja: {
    title: 'Ichizenについて',
    nameOrigin: '「一日一善」から名づけました。',
    version: 'バージョン {{version}}',
    documents: {
      guidelines: 'コミュニティガイドライン',
      terms: '利用規約',
      privacy: 'プライバシーポリシー',
    },
    consent:
      '続けると、<terms>利用規約</terms>と<privacy>プライバシーポリシー</privacy>に\n同意したものとみなします。',
    operator: '運営者：{{name}}',
    contact: 'お問い合わせ',
    noMailApp: 'メールアプリを開けません。{{email}} までご連絡ください。',
  },
});
