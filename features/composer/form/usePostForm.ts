import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { buildPostFormSchema, type PostFormApi, type PostFormValues } from './postForm';

/** `composedAt` is `null` for a post whose date window is set when it is submitted. */
export function usePostForm(defaultValues: PostFormValues, composedAt: Date | null): PostFormApi {
  return useForm({ resolver: zodResolver(buildPostFormSchema(composedAt)), defaultValues });
}
