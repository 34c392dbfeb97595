import { z } from 'zod';
import type { IconName } from '@/shared/components/ui/Icon';
import type { Tone } from '@/shared/theme/tokens';
import { GUIDELINES } from './guidelines';
import type { LegalDocument } from './legalDocument';
import { PRIVACY } from './privacy';
import { TERMS } from './terms';

export const documentNameSchema = z.enum(['guidelines', 'terms', 'privacy']);
export type DocumentName = z.infer<typeof documentNameSchema>;

export const DOCUMENTS: Record<
  DocumentName,
  { content: LegalDocument; icon: IconName; tone: Tone }
> = {
  guidelines: { content: GUIDELINES, icon: 'heart', tone: 'primary' },
  terms: { content: TERMS, icon: 'document-text', tone: 'points' },
  privacy: { content: PRIVACY, icon: 'lock-closed', tone: 'success' },
};
