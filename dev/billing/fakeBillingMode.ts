/** The AsyncStorage key (localStorage in the preview) that selects the fake billing's outcome. */
export const FAKE_BILLING_MODE_KEY = 'dev/billingMode';

export type FakeBillingMode = 'pending' | 'cancelled' | 'failed' | 'unavailable';
