import { generateCode } from './sendEmailCode';

jest.mock('node:crypto', () => ({ ...jest.requireActual('node:crypto'), randomInt: () => 42 }));

test('generateCode keeps leading zeros', () => {
  expect(generateCode()).toBe('000042');
});
