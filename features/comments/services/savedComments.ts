import { z } from 'zod';
import { commentSchema } from '@/domain/comments/comment';
import { buildFilteredArraySchema } from '@/shared/storage/buildFilteredArraySchema';

const replyTargetSchema = commentSchema.nullable();
const submissionSchema = z.object({ comment: commentSchema, replyTarget: replyTargetSchema });

const unsentCommentsSchema = z.object({
  drafts: z.record(z.string(), z.object({ text: z.string(), replyTarget: replyTargetSchema })),
  submissions: z.array(submissionSchema),
});
export type UnsentComments = z.infer<typeof unsentCommentsSchema>;

const damagedDraftSchema = z
  .object({ text: z.string(), replyTarget: replyTargetSchema.catch(null) })
  .catch({ text: '', replyTarget: null });
const damagedSubmissionSchema = z.object({
  comment: commentSchema.pick({ postId: true, text: true }),
});

/** The text of a damaged submission returns to the comment field of its post. */
const recoverySchema = z
  .object({
    drafts: z.record(z.string(), damagedDraftSchema).catch({}),
    submissions: buildFilteredArraySchema(submissionSchema.or(damagedSubmissionSchema)),
  })
  .transform((saved) => {
    const { drafts, submissions }: UnsentComments = {
      drafts: { ...saved.drafts },
      submissions: [],
    };
    for (const submission of saved.submissions) {
      if ('replyTarget' in submission) {
        submissions.push(submission);
      } else {
        const { postId, text } = submission.comment;
        const texts = [text, drafts[postId]?.text].filter(Boolean);
        drafts[postId] = { replyTarget: null, ...drafts[postId], text: texts.join('\n') };
      }
    }
    return { drafts, submissions };
  });

export const SAVED_COMMENTS = {
  name: 'unsentComments',
  version: 1,
  schema: unsentCommentsSchema,
  recoverySchema,
};
