import { z } from 'zod';
import { codeSchema } from '../auth/emailCode';
import { idSchema, isoInstantSchema } from '../documents';
import { photoUrlSchema } from '../media/photos';
import { isBundledLandmark } from '../places/landmarks';
import { MAX_PLACE_LABEL_LENGTH } from '../places/placeInput';
import { categorySchema } from '../posts/categories';
import { minutesSchema } from '../posts/postInput';
import { buildSingleLineTextSchema, buildTextSchema } from '../text/userText';
import { eventSchema } from './event';

export const MAX_EVENT_TEXT_LENGTHS = {
  title: 40,
  description: 1_000,
  meetingPoint: MAX_PLACE_LABEL_LENGTH,
  groupName: 40,
  announcement: 300,
  unit: 10,
};

function buildTextRules(
  field: keyof typeof MAX_EVENT_TEXT_LENGTHS,
): Parameters<typeof buildTextSchema>[0] {
  return {
    minLength: 1,
    maxLength: MAX_EVENT_TEXT_LENGTHS[field],
    tooShort: `eventRequired.${field}`,
    tooLong: 'eventTextTooLong',
  };
}

const capacitySchema = z
  .int('eventCapacityInvalid')
  .min(2, 'eventCapacityInvalid')
  .max(500, 'eventCapacityInvalid');

/** What the host fills in. */
export const eventContentSchema = z.object({
  title: buildSingleLineTextSchema(buildTextRules('title')),
  category: categorySchema,
  description: buildTextSchema(buildTextRules('description')),
  landmark: eventSchema.shape.place.shape.landmark.refine(isBundledLandmark, 'eventPlaceRequired'),
  meetingPoint: buildSingleLineTextSchema(buildTextRules('meetingPoint')),
  startsAt: isoInstantSchema,
  minutes: z
    .int('eventMinutesInvalid')
    .min(15, 'eventMinutesInvalid')
    .max(720, 'eventMinutesInvalid'),
  capacity: capacitySchema.nullable(),
  groupName: buildSingleLineTextSchema(buildTextRules('groupName')).nullable(),
  coverUrl: photoUrlSchema.nullable(),
});
export type EventContent = z.infer<typeof eventContentSchema>;

export const guestCountSchema = z
  .int('eventGuestCountInvalid')
  .min(0, 'eventGuestCountInvalid')
  .max(9_999, 'eventGuestCountInvalid');

export const quantitySchema = z.object({
  amount: z
    .int('eventAmountInvalid')
    .min(1, 'eventAmountInvalid')
    .max(999_999, 'eventAmountInvalid'),
  unit: buildSingleLineTextSchema(buildTextRules('unit')),
});

const eventTargetSchema = z.object({ eventId: idSchema });

export const createEventContract = {
  name: 'createEvent',
  // The client creates `eventId`, so that a retry after a lost response publishes once.
  input: eventContentSchema.extend({ eventId: idSchema, isAdult: z.literal(true) }),
  output: z.null(),
};

export const editEventContract = {
  name: 'editEvent',
  input: eventContentSchema.extend({ eventId: idSchema }),
  output: z.null(),
};

export const cancelEventContract = {
  name: 'cancelEvent',
  input: eventTargetSchema,
  output: z.null(),
};

export const sendAnnouncementContract = {
  name: 'sendAnnouncement',
  input: eventTargetSchema.extend({
    /** An idempotency key. */
    id: idSchema,
    text: buildTextSchema(buildTextRules('announcement')),
  }),
  output: z.null(),
};

export const setParticipationContract = {
  name: 'setParticipation',
  input: eventTargetSchema.extend({ isGoing: z.boolean() }),
  output: z.null(),
};

export const checkInContract = {
  name: 'checkIn',
  input: eventTargetSchema.extend({ code: codeSchema }),
  output: z.null(),
};

export const setAttendanceContract = {
  name: 'setAttendance',
  input: eventTargetSchema.extend({
    userId: idSchema,
    attendance: z.enum(['present', 'absent', 'removed']),
  }),
  output: z.null(),
};

/** Also corrects the result of a finished event. */
export const finishEventContract = {
  name: 'finishEvent',
  input: eventTargetSchema.extend({
    minutes: minutesSchema,
    guestCount: guestCountSchema,
    quantity: quantitySchema.nullable(),
  }),
  output: z.null(),
};
