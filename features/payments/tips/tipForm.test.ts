import { tipFormSchema } from './tipForm';

const amountSchema = tipFormSchema.shape.amount;

test.each([
  ['1', 1],
  [' ３００ ', 300],
  ['10,000', 10_000],
  ['50ポイント', 50],
  ['50応援ポイント', 50],
  ['50 pts', 50],
])('the tip form reads %j as %i', (text, expected) => {
  expect(amountSchema.parse(text)).toBe(expected);
});

test.each([
  ['', 'tipAmountRequired'],
  ['0', 'tipAmountOutOfRange'],
  ['10001', 'tipAmountOutOfRange'],
  ['1.5', 'tipAmountNotInteger'],
  ['-5', 'tipAmountNotInteger'],
])('the tip form rejects %j with %s', (text, expected) => {
  expect(amountSchema.safeParse(text).error.issues[0].message).toBe(expected);
});
