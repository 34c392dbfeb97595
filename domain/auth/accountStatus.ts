import { z } from 'zod';
import { idSchema } from '../documents';

/** Tells a signed-out device why its session ended. Every member can read the same on the profile. */
export const getAccountStatusContract = {
  name: 'getAccountStatus',
  input: z.object({ userId: idSchema }),
  output: z.object({ status: z.enum(['deleted', 'linked', 'unlinked']) }),
};
