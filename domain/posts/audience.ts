import { z } from 'zod';

export const audienceSchema = z.enum(['public', 'private']);
export type Audience = z.infer<typeof audienceSchema>;
