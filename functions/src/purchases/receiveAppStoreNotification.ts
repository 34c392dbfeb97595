import { ApiError } from '@/domain/api/errors';
import { z } from 'zod';
import { defineWebhook } from '../runtime/webhook';
import { recordRefund } from './refunds';

const bodySchema = z.object({ signedPayload: z.string() });

/** The endpoint for App Store Server Notifications, version 2. */
export const receiveAppStoreNotification = defineWebhook({
  name: 'receiveAppStoreNotification',
  handle: async (services, request) => {
    const body = bodySchema.safeParse(request.body).data;
    if (!body) throw new ApiError('invalid-input', 'the request body has no signedPayload');

    const refund = await services.stores.appStore.parseRefundNotification(body.signedPayload);
    if (refund) await recordRefund(services, 'appStore', refund);
  },
});
