import {
  addTick,
  getAttendanceStore,
  restoreAttendance,
} from '@/features/events/checkIn/attendanceStore';
import { SAVED_EVENT_DRAFT } from '@/features/events/form/eventDraft';
import { buildEmptyEventForm } from '@/features/events/form/eventForm';
import { createMemoryStorage } from '../support/memoryStorage';

jest.mock('@/features/events/services/eventRepository', () => ({}));
jest.mock('@/shared/components/ui/toastStore', () => ({ showErrorToast: jest.fn() }));
jest.mock('@/shared/outcomes/submitChange', () => ({}));

test("a host's ticks that are truncated in the last one keep the others", async () => {
  const storage = createMemoryStorage();
  const [account, restartedAccount] = [{ storage }, { storage }];
  addTick(account, { eventId: 'river', userId: 'first', isPresent: true });
  addTick(account, { eventId: 'river', userId: 'second', isPresent: true });
  storage.editJson('attendance', (json) => json.slice(0, json.indexOf('second') + 3));

  await restoreAttendance(restartedAccount);

  expect(getAttendanceStore(restartedAccount).getState().ticks).toMatchObject([
    { userId: 'first' },
  ]);
});

test('an event draft that is truncated in its date keeps its text, with the default date', async () => {
  const storage = createMemoryStorage();
  const values = { ...buildEmptyEventForm(new Date()), title: 'Clean-up', description: 'Gloves' };
  await storage.write(SAVED_EVENT_DRAFT, { values, submittedId: null });
  storage.editJson('eventDraft', (json) => json.slice(0, json.indexOf(values.date) + 6));

  expect(await storage.read(SAVED_EVENT_DRAFT)).toEqual({ values, submittedId: null });
});
