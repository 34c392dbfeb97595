import { z } from 'zod';
import { readProviderConfiguration } from '../runtime/providerConfiguration';

/** Identifies the apps that a web page links to. An unreleased platform has empty values. */
export interface AppLinkConfiguration {
  /** Precedes a route in a link that opens the app, such as `ichizen://`. */
  appUrlPrefix: string;
  ios: { teamId: string; bundleId: string; appStoreId: string };
  android: { packageName: string; certificateFingerprints: string[] };
}

const optionalValueSchema = z.string().trim().default('');

const environmentSchema = z.object({
  APPLE_TEAM_ID: optionalValueSchema,
  IOS_BUNDLE_ID: optionalValueSchema,
  APP_STORE_APP_ID: optionalValueSchema,
  ANDROID_PACKAGE_NAME: optionalValueSchema,
  ANDROID_CERTIFICATE_FINGERPRINTS: optionalValueSchema,
});

export function readAppLinkConfiguration(): AppLinkConfiguration {
  const environment = readProviderConfiguration(environmentSchema);
  return {
    appUrlPrefix: 'ichizen://',
    ios: {
      teamId: environment.APPLE_TEAM_ID,
      bundleId: environment.IOS_BUNDLE_ID,
      appStoreId: environment.APP_STORE_APP_ID,
    },
    android: {
      packageName: environment.ANDROID_PACKAGE_NAME,
      certificateFingerprints: environment.ANDROID_CERTIFICATE_FINGERPRINTS.toUpperCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    },
  };
}
