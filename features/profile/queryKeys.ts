export const profileKeys = {
  likeHistogram: ['likeHistogram'] as const,
  allPosts: ['profilePosts'] as const,
  posts: (userId: string) => ['profilePosts', userId] as const,
};
