import { z } from 'zod';

/** The HTTP function that serves every path of the web origin. */
export const WEB_FUNCTION_NAME = 'serveWeb';

/** `https://<host>`, without a path: universal links need their association files at the root. */
export const webOriginSchema = z
  .string()
  .trim()
  .regex(/^https:\/\/[a-z\d.-]+\/?$/i)
  .transform((origin) => origin.replace(/\/$/, ''));
