import { z } from 'zod';
import { createStore } from 'zustand';
import { countsSchema } from '@/domain/counts';
import type { Participation } from '@/domain/events/participation';
import { defineAccountValue, type Account } from '@/shared/account/account';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { buildFilteredArraySchema } from '@/shared/storage/buildFilteredArraySchema';
import type { StorageEntry } from '@/shared/storage/deviceStorage';
import { getNow } from '@/shared/time/clock';

const tickSchema = z.object({
  eventId: z.string(),
  userId: z.string(),
  isPresent: z.boolean(),
  submittedAt: z.iso.datetime().optional().catch(undefined),
});
/** A host's tick or untick that the server has not confirmed. */
export type Tick = z.infer<typeof tickSchema>;

const attendanceSchema = z.object({
  ticks: z.array(tickSchema),
  /** People without the app, by event id, until the event is finished. */
  guestCounts: countsSchema,
});
type Attendance = z.infer<typeof attendanceSchema>;

const SAVED_ATTENDANCE: StorageEntry<Attendance> = {
  name: 'attendance',
  version: 1,
  schema: attendanceSchema,
  recoverySchema: z.object({
    ticks: buildFilteredArraySchema(tickSchema),
    guestCounts: countsSchema.catch({}),
  }),
};

export const getAttendanceStore = defineAccountValue(() =>
  createStore<Attendance>(() => ({ ticks: [], guestCounts: {} })),
);

/** Adds the state of earlier runs to the store, once. */
export const restoreAttendance = defineAccountValue(async (account) => {
  // `read` reports an I/O error, which must not stop this run's ticks.
  const saved = await account.storage.read(SAVED_ATTENDANCE).catch(() => null);
  getAttendanceStore(account).setState(({ ticks, guestCounts }) => ({
    ticks: [...(saved?.ticks ?? []), ...ticks],
    guestCounts: { ...saved?.guestCounts, ...guestCounts },
  }));
});

export function addTick(account: Account, tick: Tick): void {
  updateAttendance(account, ({ ticks }) => ({
    ticks: [
      ...ticks.filter(({ eventId, userId }) => eventId !== tick.eventId || userId !== tick.userId),
      { ...tick, submittedAt: getNow().toISOString() },
    ],
  }));
}

export function removeTick(account: Account, tick: Tick): void {
  // The response can arrive after a sign-out, whose cleared storage must stay empty.
  if (account.firebase.auth.currentUser?.uid !== account.uid) return;
  updateAttendance(account, ({ ticks }) => ({ ticks: ticks.filter((other) => other !== tick) }));
}

export function setGuestCount(account: Account, eventId: string, guestCount: number): void {
  updateAttendance(account, ({ guestCounts }) => {
    const entries = Object.entries({ ...guestCounts, [eventId]: guestCount });
    return { guestCounts: Object.fromEntries(entries.filter(([, count]) => count > 0)) };
  });
}

function updateAttendance(
  account: Account,
  update: (state: Attendance) => Partial<Attendance>,
): void {
  const store = getAttendanceStore(account);
  store.setState(update);
  account.storage.write(SAVED_ATTENDANCE, store.getState()).catch(showErrorToast);
}

/** Returns `participants` as they will be once the server has applied `ticks`. */
export function applyTicks(participants: Participation[], ticks: Tick[]): Participation[] {
  return participants.map((participant) => {
    const tick = ticks.find(
      ({ eventId, userId }) => eventId === participant.eventId && userId === participant.userId,
    );
    if (!tick || tick.isPresent === (participant.checkIn !== null)) return participant;
    return {
      ...participant,
      checkIn: tick.isPresent ? { method: 'host', checkedInAt: getNow() } : null,
    };
  });
}
