/** The first path segments of the links that open in the app. app.config.js repeats them. */
export const APP_LINK_SEGMENTS = ['post', 'event', 'user'] as const;
export type AppLinkSegment = (typeof APP_LINK_SEGMENTS)[number];
