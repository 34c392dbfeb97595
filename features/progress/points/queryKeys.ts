export const pointKeys = {
  history: ['pointHistory'] as const,
};
