import { act, waitFor } from '@testing-library/react-native';
import { create } from 'zustand';
import { startErrorReporting } from '@/shared/errors/startErrorReporting';
import { launchApp } from '../support/app/launchApp';
import { server } from '../support/server';

const mockUseIsFailing = create(() => false);

jest.mock('@/features/shell/components/DeferredLink', () => ({
  DeferredLink: () => {
    if (mockUseIsFailing()) throw new TypeError('cannot render "private diary"');
    return null;
  },
}));

test('a render error reaches the server without its message', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  const { firebase } = await launchApp();
  const stopErrorReporting = startErrorReporting(firebase);
  act(() => mockUseIsFailing.setState(true));
  await waitFor(async () =>
    expect((await server.firestore.collection('quotas').get()).size).toBe(1),
  );
  stopErrorReporting();

  const [, { body }] = fetchSpy.mock.calls.find(([url]) => String(url).endsWith('/logErrorReport'));
  expect(JSON.parse(body).data).toMatchObject({ source: 'render', name: 'TypeError' });
  expect(body).not.toContain('private diary');
});
