import type { z } from 'zod';

export const FUNCTIONS_REGION = 'asia-northeast1';

/** The name and JSON schemas of one callable, shared by the app and the server. */
export interface Contract<Input extends z.ZodType, Output extends z.ZodType> {
  name: string;
  input: Input;
  output: Output;
}
