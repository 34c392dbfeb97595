import { getJstDate } from '@/domain/time/calendar';
import { createComment } from '@/functions/src/comments/createComment';
import { setLike } from '@/functions/src/likes/setLike';
import { uploadPhoto } from '@/functions/src/media/uploadPhoto';
import { createReport } from '@/functions/src/moderation/createReport';
import { createPost } from '@/functions/src/posts/createPost';
import { CALL_ARRANGERS } from '../support/callableInputs';
import { server } from '../support/server';

test.each([
  { callable: createPost, dailyLimit: 50 },
  { callable: uploadPhoto, dailyLimit: 300 },
  { callable: setLike, dailyLimit: 2_000 },
  { callable: createComment, dailyLimit: 500 },
  { callable: createReport, dailyLimit: 50 },
])(
  '$callable.name authorises exactly $dailyLimit calls a day',
  async ({ callable, dailyLimit }) => {
    const { caller, input } = await CALL_ARRANGERS[callable.name]();
    const counterId = `${caller.id}_${callable.name}_${getJstDate(server.getNow())}`;
    await server.firestore.doc(`rateLimits/${counterId}`).set({ callCount: dailyLimit - 1 });

    await caller.call(callable, input);

    await expect(caller.call(callable, input)).rejects.toMatchObject({ code: 'rate-limited' });
  },
);
