import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ErrorCode } from '@/domain/api/errors';
import { setAttendanceContract } from '@/domain/events/eventInput';
import type { Participation } from '@/domain/events/participation';
import { defineAccountValue, useAccount, type Account } from '@/shared/account/account';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { convertToApiError } from '@/shared/firebase/convertToApiError';
import { submitChange } from '@/shared/outcomes/submitChange';
import { applyTicks, getAttendanceStore, removeTick, restoreAttendance } from './attendanceStore';
import { buildParticipantsQuery } from './checkInRepository';

const RETRY_INTERVAL_MS = 30_000;

/** The server will never accept a tick that it rejects with one of these. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'change-superseded',
  'participant-unavailable',
  'check-in-closed',
  'event-hidden',
  'permission-denied',
];

const getSender = defineAccountValue((): { run?: Promise<void> } => ({}));

/** Resolves once no tick is queued. Rejects, and keeps the rest, if one cannot be sent now. */
export function sendTicks(account: Account): Promise<void> {
  const sender = getSender(account);
  sender.run ??= drainQueue(account).finally(() => delete sender.run);
  return sender.run;
}

async function drainQueue(account: Account): Promise<void> {
  await restoreAttendance(account);
  const [tick] = getAttendanceStore(account).getState().ticks;
  if (!tick) return;

  const { isPresent, ...fields } = tick;
  try {
    const attendance = isPresent ? 'present' : 'absent';
    await submitChange(account, setAttendanceContract, { ...fields, attendance });
    // The response can precede the listener's snapshot.
    account.queryClient.setQueryData<Participation[]>(
      buildParticipantsQuery(account, tick.eventId).queryKey,
      (participants) => participants && applyTicks(participants, [tick]),
    );
  } catch (error) {
    if (!PERMANENT_ERROR_CODES.includes(convertToApiError(error).code)) throw error;
    showErrorToast(error);
  }
  removeTick(account, tick);
  await drainQueue(account);
}

/** Sends a host's queued ticks whenever the device is online, on any screen. */
export function useTickSender(): void {
  const account = useAccount();

  useEffect(() => {
    function startSending(): void {
      // A tick that fails stays queued, and its row says so.
      void Promise.allSettled([sendTicks(account)]);
    }
    startSending();
    const timer = setInterval(startSending, RETRY_INTERVAL_MS);
    const unsubscribeFunctions = [
      getAttendanceStore(account).subscribe(startSending),
      onlineManager.subscribe(startSending),
    ];
    return () => {
      clearInterval(timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [account]);
}
