export const userKeys = {
  all: ['users'] as const,
  byId: (userId: string) => ['users', userId] as const,
};
