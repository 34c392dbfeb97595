import { resultFormSchema } from './resultForm';

function parseForm(values) {
  return resultFormSchema.safeParse({
    minutes: '120',
    guestCount: '',
    quantity: { amount: '', unit: '' },
    ...values,
  });
}

test.each([
  [{}, { guestCount: 0, quantity: null }],
  [{ guestCount: '１０人' }, { guestCount: 10 }],
  [{ quantity: { amount: '1,200', unit: ' 本 ' } }, { quantity: { amount: 1_200, unit: '本' } }],
])('resultFormSchema reads %j as %j', (values, expected) => {
  expect(parseForm(values).data).toMatchObject(expected);
});

test.each([
  [{ guestCount: 'ten' }, 'eventGuestCountInvalid'],
  [{ quantity: { amount: '2.5', unit: 'kg' } }, 'eventAmountInvalid'],
  [{ quantity: { amount: '22', unit: '' } }, 'eventRequired.unit'],
])('resultFormSchema rejects %j with %s', (values, message) => {
  expect(parseForm(values).error.issues).toMatchObject([{ message }]);
});
