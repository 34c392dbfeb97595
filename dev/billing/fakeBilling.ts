import type { Billing, StorePurchase } from '@/shared/services/billing/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { FAKE_BILLING_MODE_KEY, type FakeBillingMode } from './fakeBillingMode';
import { formatFakeReceipt, parseFakeReceipt } from './fakeReceipt';

const RECEIPT_KEY_PREFIX = 'dev/unfinishedReceipts/';

const PRODUCTS = [
  { productId: 'points_100', price: '¥160' },
  { productId: 'points_500', price: '¥800' },
  { productId: 'points_1200', price: '¥1,900' },
  { productId: 'points_3000', price: '¥4,800' },
];

/** Sells packs for free. Like a store, it keeps each purchase across launches until `finish`. */
export const FAKE_BILLING: Billing = {
  listProducts: async () => ((await hasMode('unavailable')) ? [] : PRODUCTS),

  async buy(productId, accountToken) {
    if (await hasMode('failed')) throw new Error('the fake billing is in mode (failed)');
    if (await hasMode('cancelled')) return { status: 'cancelled' };

    const storeTxId = randomUUID();
    const receipt = formatFakeReceipt({ storeTxId, productId, accountToken });
    await AsyncStorage.setItem(RECEIPT_KEY_PREFIX + storeTxId, receipt);
    if (await hasMode('pending')) return { status: 'pending' };
    return { status: 'purchased', ...buildPurchase(receipt, 'paid') };
  },

  finish: (storeTxId) => AsyncStorage.removeItem(RECEIPT_KEY_PREFIX + storeTxId),

  async listUnfinishedPurchases() {
    const state = (await hasMode('pending')) ? 'pending' : 'paid';
    const keys = await AsyncStorage.getAllKeys();
    const entries = await AsyncStorage.multiGet(
      keys.filter((key) => key.startsWith(RECEIPT_KEY_PREFIX)),
    );
    return entries.flatMap(([, receipt]) => (receipt ? buildPurchase(receipt, state) : []));
  },
};

async function hasMode(mode: FakeBillingMode): Promise<boolean> {
  return (await AsyncStorage.getItem(FAKE_BILLING_MODE_KEY)) === mode;
}

function buildPurchase(storedReceipt: string, state: 'paid' | 'pending'): StorePurchase {
  const fields = { ...parseFakeReceipt(storedReceipt), state };
  const { storeTxId, productId } = fields;
  return { store: 'googlePlay', storeTxId, productId, receipt: formatFakeReceipt(fields) };
}
