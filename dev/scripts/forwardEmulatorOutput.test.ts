import { Readable } from 'node:stream';
import { forwardEmulatorOutput } from './forwardEmulatorOutput';

test('forwardEmulatorOutput omits debug lines and the report of SIGINT', async () => {
  const errorLine = '>  {"severity":"ERROR","message":"sendTip failed"}';
  const lines = [
    '>  {"severity":"DEBUG","message":"Callable request verification passed"}',
    errorLine,
    'i  emulators: Received SIGINT (Ctrl-C) for the first time.',
  ];
  const logSpy = jest.spyOn(console, 'log').mockImplementation();

  await forwardEmulatorOutput(Readable.from(lines.join('\n')));

  expect(logSpy.mock.calls).toEqual([[errorLine]]);
});
