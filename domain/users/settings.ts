import { z } from 'zod';
import { areaCodeSchema } from '../areas/areaCode';
import { defineCollection } from '../documents';
import { savedRoutinesSchema } from '../habits/routines';
import { audienceSchema } from '../posts/audience';

export const languageSchema = z.enum(['en', 'ja']);
export type Language = z.infer<typeof languageSchema>;

/** Private, and written by its owner one field at a time, so every field has a default. */
export const settingsSchema = z.object({
  /** The language of the text that the server sends. */
  language: languageSchema.default('ja'),
  pushLikes: z.boolean().default(true),
  /** Covers replies too. */
  pushComments: z.boolean().default(true),
  pushTips: z.boolean().default(true),
  pushRankUps: z.boolean().default(true),
  pushEvents: z.boolean().default(true),
  defaultAudience: audienceSchema.default('public'),
  /** The area that Local opens on. */
  townCode: areaCodeSchema.nullable().default(null),
  routines: savedRoutinesSchema.default({}),
});
export type Settings = z.infer<typeof settingsSchema>;
export type PushToggle = Extract<keyof Settings, `push${string}`>;

/** Applies to a user without a document. */
export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** The document id is the uid. */
export const SETTINGS = defineCollection('settings', settingsSchema);
