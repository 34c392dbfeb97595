import { z } from 'zod';
import { parseIntegerInput } from '@/domain/text/typedInput';

/** Reads a count as people type it. Blank text is `null`, and unreadable text `NaN`. */
export const typedCountSchema = z
  .string()
  .trim()
  .transform((text) =>
    text === '' ? null : (parseIntegerInput(text.replace(/[人名]$/, '')) ?? NaN),
  );
