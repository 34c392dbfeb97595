export const userKeys = {
  byId: (userId: string) => ['users', userId] as const,
};
