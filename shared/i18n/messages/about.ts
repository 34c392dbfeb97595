import { LEGAL_DOCUMENT_TITLES } from '@/domain/legal/legalDocuments';
import { defineMessages } from '../defineMessages';

export const about = defineMessages({
  en: {
    title: 'About Ichizen',
    nameOrigin: 'Named after “ichinichi ichizen”:\none good deed a day.',
    version: 'Version {{version}}',
    documents: LEGAL_DOCUMENT_TITLES.en,
    consent:
      'By continuing you accept\nthe <terms>Terms</terms> and <privacy>Privacy Policy</privacy>.',
    operator: 'Operated by {{name}}',
    contact: 'Contact us',
    linkFailed: 'No app on this phone can open that.',
    credits: 'Data credits',
    placeCredits: 'Place data and map outlines, processed by {{name}}',
  },
  ja: {
    title: 'Ichizenについて',
    nameOrigin: '「一日一善」から名づけました。',
    version: 'バージョン {{version}}',
    documents: LEGAL_DOCUMENT_TITLES.ja,
    consent:
      '<terms>利用規約</terms>と<privacy>プライバシーポリシー</privacy>に\n同意のうえ、はじめてください。',
    operator: '運営者：{{name}}',
    contact: 'お問い合わせ',
    linkFailed: '対応するアプリが見つかりません。',
    credits: 'データの出典',
    placeCredits: '場所と地図のデータ（加工：{{name}}）',
  },
});
