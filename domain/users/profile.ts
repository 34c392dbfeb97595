import { z } from 'zod';
import { photoUrlSchema } from '../media/photos';
import { prefectureCodeSchema } from '../places/prefectures';
import { buildSingleLineTextSchema } from '../text/userText';

export const MAX_DISPLAY_NAME_LENGTH = 20;

export const displayNameSchema = buildSingleLineTextSchema({
  minLength: 2,
  maxLength: MAX_DISPLAY_NAME_LENGTH,
  tooShort: 'displayNameTooShort',
  tooLong: 'displayNameTooLong',
});

export const profileInputSchema = z.object({
  displayName: displayNameSchema,
  prefecture: prefectureCodeSchema.nullable(),
  avatarUrl: photoUrlSchema.nullable(),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const createProfileContract = {
  name: 'createProfile',
  input: profileInputSchema.extend({ avatarUrl: photoUrlSchema.nullable().default(null) }),
  output: z.null(),
};

export const updateProfileContract = {
  name: 'updateProfile',
  input: profileInputSchema,
  output: z.null(),
};
