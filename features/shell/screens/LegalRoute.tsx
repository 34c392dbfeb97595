import type { ReactNode } from 'react';
import { LegalDocumentScreen } from '@/features/about/screens/LegalDocumentScreen';
import { useHomePath } from '@/features/auth/hooks/useSession';

export function LegalRoute(): ReactNode {
  return <LegalDocumentScreen homePath={useHomePath()} />;
}
