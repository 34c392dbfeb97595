import { ApiError } from '@/domain/api/errors';
import { server } from '../support/server';

const OUTAGE_PERCENT = 15;

/** Returns services whose stores and push gateways fail at random. Stripe's stand-in has its own faults. */
export function createUnreliableServices(random) {
  function addOutages(sendRequest) {
    return async (...parameters) => {
      if (random.hasChance(OUTAGE_PERCENT)) {
        throw new ApiError('provider-unavailable', 'the outage is simulated');
      }
      return sendRequest(...parameters);
    };
  }

  const { googlePlay } = server.stores;
  const pushSender = { sendMessage: addOutages(() => 'sent') };
  return {
    ...server,
    pushSenders: { ios: pushSender, android: pushSender },
    stores: {
      ...server.stores,
      googlePlay: {
        ...googlePlay,
        verifyReceipt: addOutages(googlePlay.verifyReceipt),
        consumePurchase: addOutages(googlePlay.consumePurchase),
      },
    },
  };
}
