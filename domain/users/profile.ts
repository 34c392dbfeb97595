import { z } from 'zod';
import { photoUrlSchema } from '../media/photos';
import { prefectureCodeSchema } from '../places/prefectures';
import { buildSingleLineTextSchema, buildTextSchema } from '../text/userText';

export const MAX_DISPLAY_NAME_LENGTH = 20;
export const MAX_BIO_LENGTH = 160;

export const displayNameSchema = buildSingleLineTextSchema({
  minLength: 2,
  maxLength: MAX_DISPLAY_NAME_LENGTH,
  tooShort: 'displayNameTooShort',
  tooLong: 'displayNameTooLong',
});

const bioSchema = buildTextSchema({
  minLength: 0,
  maxLength: MAX_BIO_LENGTH,
  tooLong: 'bioTooLong',
});

export const profileInputSchema = z.object({
  displayName: displayNameSchema,
  bio: bioSchema,
  prefecture: prefectureCodeSchema.nullable(),
  avatarUrl: photoUrlSchema.nullable(),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const createProfileContract = {
  name: 'createProfile',
  input: profileInputSchema.extend({
    bio: bioSchema.default(''),
    avatarUrl: photoUrlSchema.nullable().default(null),
  }),
  output: z.null(),
};

export const updateProfileContract = {
  name: 'updateProfile',
  // An absent `bio` keeps the stored one.
  input: profileInputSchema.partial({ bio: true }),
  output: z.null(),
};
