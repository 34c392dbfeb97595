import { AccessibilityInfo } from 'react-native';
import { errors } from '@/shared/i18n/messages/errors';
import { dropNextResponse } from '../support/app/lostResponses';
import { LOST_RESPONSE_ROWS } from './lostResponseRows';

/** Every toast and inline error is announced. */
function listShownErrors() {
  const messages = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  return Object.values(errors.en).filter((error) => messages.some((text) => text.includes(error)));
}

test.each(LOST_RESPONSE_ROWS)(
  'a lost response of $callables ends in the real outcome',
  async ({ callables, run }) => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    const drops = callables.map((name) => dropNextResponse(name));

    await run();

    await Promise.all(drops);
    expect(listShownErrors()).toEqual([]);
  },
);
