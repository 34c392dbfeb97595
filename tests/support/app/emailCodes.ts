import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from './actions';
import { fetchLatestCode } from './functionsHost';

/** Submits the address step, and resolves to the code that the project's SMTP server received. */
export async function requestCode(email) {
  await fillField('E-mail address', email);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  return fetchLatestCode(email);
}

export async function verifyAddress(email) {
  await fillField('6-digit code', await requestCode(email));
}
