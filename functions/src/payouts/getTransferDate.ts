import { getTransferDateContract } from '@/domain/money/payout';
import { getJstDate } from '@/domain/time/calendar';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { calculateTransferAt } from './payoutDelay';

export const getTransferDate = defineCallable({
  contract: getTransferDateContract,
  checkAccess: requireActiveUser,
  dailyLimit: 200,
  handle: ({ services }) =>
    Promise.resolve({ transferDate: getJstDate(calculateTransferAt(services, services.getNow())) }),
});
