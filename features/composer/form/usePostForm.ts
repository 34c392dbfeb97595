import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { buildPostFormSchema, type PostFormApi, type PostFormValues } from './postForm';

/** `composedAt` is `null` for a post whose date window is set when it is submitted. */
export function usePostForm(defaultValues: PostFormValues, composedAt: Date | null): PostFormApi {
  const resolver = zodResolver(buildPostFormSchema(composedAt));
  // PostForm scrolls to the first error, which the keyboard would cover.
  return useForm({ resolver, defaultValues, shouldFocusError: false });
}
