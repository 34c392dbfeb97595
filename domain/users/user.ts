import { z } from 'zod';
import { defineCollection, instantSchema } from '../documents';
import { rankSchema } from '../points/ranks';
import { privacyOptionsSchema } from './privacy';

/** A public profile. Every member can read it, so it holds no contact information. */
export const userSchema = z.object({
  id: z.string(),
  authId: z.string(),
  isAnonymous: z.boolean(),
  emailVerified: z.boolean(),
  displayName: z.string(),
  bio: z.string().default(''),
  avatarUrl: z.string().nullable(),
  prefecture: z.string().nullable(),
  role: z.enum(['member', 'moderator']),
  status: z.enum(['active', 'suspended', 'deleted']),
  /** Hidden from others, by reports or by a moderator, without being suspended. */
  isUnderReview: z.boolean(),
  /** The review has ended with a decision to hide. `isUnderReview` stays set, for the rules. */
  isHiddenByModerator: z.boolean().default(false),
  ...privacyOptionsSchema.shape,
  totalPoints: z.int(),
  rank: rankSchema,
  /** The highest rank ever announced, so that each rank is announced once. */
  highestRank: rankSchema,
  /** What the latest write copied to the user's scores. Absent until the first ledger row. */
  scoreListing: z.object({ prefecture: z.string().nullable(), isListed: z.boolean() }).optional(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const USERS = defineCollection('users', userSchema);

type NewUserFields = Pick<
  User,
  'id' | 'displayName' | 'prefecture' | 'emailVerified' | 'createdAt'
>;

export function buildNewUser(fields: NewUserFields): User {
  return {
    authId: fields.id,
    isAnonymous: !fields.emailVerified,
    bio: '',
    avatarUrl: null,
    role: 'member',
    status: 'active',
    isUnderReview: false,
    isHiddenByModerator: false,
    ...privacyOptionsSchema.parse({}),
    totalPoints: 0,
    rank: 'C',
    highestRank: 'C',
    ...fields,
  };
}
