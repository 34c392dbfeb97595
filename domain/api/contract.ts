import { z } from 'zod';

export const FUNCTIONS_REGION = 'asia-northeast1';

/** The deployed functions that serve the callables. They differ in secrets and memory. */
export const callableGroupSchema = z.enum(['api', 'emailApi', 'payoutApi', 'photoApi']);
export type CallableGroup = z.infer<typeof callableGroupSchema>;

/** The name and JSON schemas of one callable, shared by the app and the server. */
export interface Contract<Input extends z.ZodType, Output extends z.ZodType> {
  name: string;
  /** Defaults to `api`, which has no secrets. */
  group?: CallableGroup;
  input: Input;
  output: Output;
}

export function getCallableGroup({ group }: Contract<z.ZodType, z.ZodType>): CallableGroup {
  return group ?? 'api';
}
