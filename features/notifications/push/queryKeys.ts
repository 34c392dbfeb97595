export const pushKeys = {
  permission: ['push', 'permission'] as const,
  registration: ['push', 'registration'] as const,
  hasPublished: ['push', 'hasPublished'] as const,
  promptAnswer: ['push', 'promptAnswer'] as const,
};
