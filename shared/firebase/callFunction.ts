import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import { getCallableGroup, type Contract } from '@/domain/api/contract';
import { ApiError } from '@/domain/api/errors';
import { assertOnline } from '@/shared/network/connectivity';
import { convertToApiError } from './convertToApiError';
import type { FirebaseClients } from './firebaseClients';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Calls a Cloud Function. Rejects with an ApiError, and immediately when the device is offline. */
export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  { functions }: FirebaseClients,
  contract: Contract<Input, Output>,
  input: z.input<Input>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<z.output<Output>> {
  assertOnline();
  const path = `${getCallableGroup(contract)}/${contract.name}`;
  try {
    const { data } = await httpsCallable(functions, path, { timeout: timeoutMs })(input);
    const result = contract.output.safeParse(data);
    if (result.success) return result.data;
    throw new ApiError('update-required', `the result of ${contract.name} fails its schema`);
  } catch (error) {
    throw convertToApiError(error);
  }
}
