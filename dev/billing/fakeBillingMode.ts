/** The AsyncStorage key (localStorage in the preview) that makes the fake billing misbehave. */
export const FAKE_BILLING_MODE_KEY = 'dev/billingMode';

export type FakeBillingMode = 'pending' | 'cancelled' | 'failed' | 'unavailable';
