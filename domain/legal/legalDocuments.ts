import { z } from 'zod';
import type { Language } from '../users/settings';
import { GUIDELINES } from './guidelines';
import type { LegalDocument } from './legalDocument';
import { PRIVACY } from './privacy';
import { TERMS } from './terms';

export const documentNameSchema = z.enum(['guidelines', 'terms', 'privacy']);
export type DocumentName = z.infer<typeof documentNameSchema>;

export const LEGAL_DOCUMENTS: Record<DocumentName, LegalDocument> = {
  guidelines: GUIDELINES,
  terms: TERMS,
  privacy: PRIVACY,
};

export const LEGAL_DOCUMENT_TITLES: Record<Language, Record<DocumentName, string>> = {
  en: { guidelines: 'Community Guidelines', terms: 'Terms of Use', privacy: 'Privacy Policy' },
  ja: {
    guidelines: 'コミュニティガイドライン',
    terms: '利用規約',
    privacy: 'プライバシーポリシー',
  },
};
