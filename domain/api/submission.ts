import { z } from 'zod';
import { isoInstantSchema } from '../documents';

/** Sent beside the fields of a callable's input. */
export const submissionSchema = z.object({
  /** When the member made the change. A repeated request keeps it. Defaults to its arrival. */
  submittedAt: isoInstantSchema.optional(),
});
export type Submission = z.input<typeof submissionSchema>;
