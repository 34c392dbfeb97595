export const shopKeys = {
  products: ['storeProducts'] as const,
  recovery: ['purchaseRecovery'] as const,
};
