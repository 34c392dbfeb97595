import { z } from 'zod';
import { areaCodeSchema } from '../areas/areaCode';
import { countsSchema } from '../counts';
import { defineCollection, instantSchema } from '../documents';
import { confirmedMarkSchema } from '../events/confirmation';
import { visibilitySchema } from '../moderation/visibilitySchema';
import { buildPlaceFields, placeSchema } from '../places/place';
import { getJstMonth } from '../time/calendar';
import { audienceSchema } from './audience';
import { categorySchema } from './categories';

export const postSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  category: categorySchema,
  text: z.string(),
  photoUrls: z.array(z.string()),
  /** buildPlaceFields derives the next three fields from this one. */
  place: placeSchema.nullable(),
  placeName: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** The areas whose feeds and totals have the post, widest first. assignAreas derives them. */
  areaCodes: z.array(areaCodeSchema).default([]),
  /** The author's at publication. Absent until assignAreas has seen the post published. */
  authorPrefecture: z.string().nullable().optional(),
  minutes: z.int(),
  activityDate: z.string(),
  /** When the author submitted the post. Earlier than `createdAt` if it waited offline. */
  composedAt: instantSchema,
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  /** Rules and queries treat `visible` as public, so a private post has `private` in its place. */
  status: z.enum([...visibilitySchema.shape.status.options, 'private']),
  hiddenReason: visibilitySchema.shape.hiddenReason,
  /** The author's choice, which a hidden post keeps. */
  audience: audienceSchema.default('public'),
  /** `false` until `audience` is `public` for the first time. */
  wasPublic: z.boolean().default(true),
  /** Whether the author shares its web page. `null` leaves it to their `allowsWebSharing`. */
  isSharedOnWeb: z.boolean().nullable().default(null),
  /** The event that the author checked in to. A member has at most one post for each. */
  eventId: z.string().nullable().default(null),
  /** The server derives it from the author's confirmation. */
  confirmedMark: confirmedMarkSchema.nullable().default(null),
  likeCount: z.int(),
  commentCount: z.int(),
  /** Activity points, without likes. 0 for a post over the daily cap. */
  pointsAwarded: z.int(),

  /** The latest revision of the author's queued post that createPost has applied. */
  outboxRevision: z.int(),
  /** Counts saves, and is part of the id of each save's ledger rows. */
  revision: z.int(),
  /** Activity and like points by the month in which they were earned. */
  earnedPoints: countsSchema,
  /** The sum of the post's ledger rows, by month. */
  creditedPoints: countsSchema,
  /** The post's likes in the author's statistics, by activity date. */
  countedLikes: countsSchema,
});
export type Post = z.infer<typeof postSchema>;

export const POSTS = defineCollection('posts', postSchema);

type NewPostFields = Pick<
  Post,
  | 'id'
  | 'authorId'
  | 'category'
  | 'text'
  | 'minutes'
  | 'activityDate'
  | 'composedAt'
  | 'createdAt'
  | 'pointsAwarded'
> &
  Partial<
    Pick<Post, 'photoUrls' | 'place' | 'audience' | 'outboxRevision' | 'eventId' | 'confirmedMark'>
  >;

/** Builds a post that has earned `pointsAwarded` and has not been credited yet. */
export function buildNewPost(fields: NewPostFields): Post {
  const { audience = 'public' } = fields;
  return {
    photoUrls: [],
    ...buildPlaceFields(fields.place ?? null),
    areaCodes: [],
    editedAt: null,
    status: audience === 'public' ? 'visible' : 'private',
    hiddenReason: null,
    audience,
    wasPublic: audience === 'public',
    isSharedOnWeb: null,
    eventId: null,
    confirmedMark: null,
    likeCount: 0,
    commentCount: 0,
    outboxRevision: 0,
    revision: 0,
    earnedPoints: { [getJstMonth(fields.createdAt)]: fields.pointsAwarded },
    creditedPoints: {},
    countedLikes: {},
    ...fields,
  };
}
