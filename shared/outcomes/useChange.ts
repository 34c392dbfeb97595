import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import type { Contract } from '@/domain/api/contract';
import { useAccount } from '@/shared/account/account';
import { submitChange, type ChangeSchema } from './submitChange';

interface ChangeOptions<Result, Input> extends UseMutationOptions<Result, Error, Input> {
  /** The toast for a success that arrives late. */
  successMessage?: string;
}

/** Returns a mutation that passes its variables to submitChange, as the input of `contract`. */
export function useChange<Input extends ChangeSchema, Output extends z.ZodType>(
  contract: Contract<Input, Output>,
  { successMessage, ...options }: ChangeOptions<z.output<Output>, z.input<Input>>,
): UseMutationResult<z.output<Output>, Error, z.input<Input>> {
  const account = useAccount();
  return useMutation({
    ...options,
    mutationFn: (input) => submitChange(account, contract, input, successMessage),
  });
}
