import { z } from 'zod';
import { webOriginSchema } from '@/domain/web/webOrigin';

const requiredSchema = z.string().trim().min(1);

const configurationSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredSchema.regex(/^1:\d+:\w+:\w+$/),
  EXPO_PUBLIC_OPERATOR_NAME: requiredSchema,
  EXPO_PUBLIC_OPERATOR_EMAIL: requiredSchema.pipe(z.email()),
  EXPO_PUBLIC_WEB_ORIGIN: webOriginSchema,
});
export type Configuration = z.infer<typeof configurationSchema>;

type ConfigurationResult =
  | { isComplete: true; configuration: Configuration }
  | { isComplete: false; missingVariables: string[] };

export function parseConfiguration(variables: Record<string, unknown>): ConfigurationResult {
  const result = configurationSchema.safeParse(variables);
  return result.success
    ? { isComplete: true, configuration: result.data }
    : { isComplete: false, missingVariables: result.error.issues.map(({ path }) => path.join()) };
}

export function readConfiguration(): ConfigurationResult {
  // Expo inlines a variable only where it is written out as `process.env.NAME`.
  return parseConfiguration({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_OPERATOR_NAME: process.env.EXPO_PUBLIC_OPERATOR_NAME,
    EXPO_PUBLIC_OPERATOR_EMAIL: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
    EXPO_PUBLIC_WEB_ORIGIN: process.env.EXPO_PUBLIC_WEB_ORIGIN,
  });
}

/** A Firebase app id has the form `1:<project number>:<platform>:<hash>`. */
export function getProjectNumber(configuration: Configuration): string {
  const [, projectNumber = ''] = configuration.EXPO_PUBLIC_FIREBASE_APP_ID.split(':');
  return projectNumber;
}
