import type { Language } from '@/domain/users/settings';

interface Section {
  heading: string;
  paragraphs: string[];
}

export type LegalDocument = Record<Language, Section[]>;
