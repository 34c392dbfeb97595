import { z } from 'zod';

export const CATEGORIES = [
  'litter',
  'patrol',
  'helping',
  'environment',
  'children',
  'elderly',
  'animals',
  'disaster',
  'traffic',
  'education',
  'community',
] as const;

export const categorySchema = z.enum(CATEGORIES, 'categoryRequired');
export type Category = z.infer<typeof categorySchema>;
