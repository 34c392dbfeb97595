import { z } from 'zod';

/** What other members may do. It is on the public profile, so that their apps omit the buttons. */
export const privacyOptionsSchema = z.object({
  isRanked: z.boolean().default(true),
  acceptsComments: z.boolean().default(true),
  acceptsTips: z.boolean().default(true),
  allowsWebSharing: z.boolean().default(false),
});
export type PrivacyOption = keyof z.infer<typeof privacyOptionsSchema>;

export const setPrivacyOptionContract = {
  name: 'setPrivacyOption',
  input: z.object({ option: privacyOptionsSchema.keyof(), isEnabled: z.boolean() }),
  output: z.null(),
};
