export const shopKeys = {
  products: ['storeProducts'] as const,
  purchase: ['purchase'] as const,
  recovery: ['purchaseRecovery'] as const,
};
