import { z } from 'zod';
import { readProviderConfiguration, readVariable } from '../../runtime/providerConfiguration';
import { createAppStore, type AppStoreConfiguration } from './appStore';
import { createGooglePlay, type GooglePlayConnection } from './googlePlay';
import type { Stores } from './stores';

const GOOGLE_PLAY_TIMEOUT_MS = 10_000;

const appStoreEnvironmentSchema = z.object({
  IOS_BUNDLE_ID: z.string().min(1),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ROOT_CERTIFICATES: z.string().transform(splitList).pipe(z.array(z.base64()).min(1)),
});

export function createProductionStores(): Stores {
  return {
    appStore: createAppStore(readAppStoreConfiguration),
    googlePlay: createGooglePlay(connectGooglePlay),
    reviewerIds: splitList(process.env.STORE_REVIEWER_IDS ?? ''),
  };
}

function readAppStoreConfiguration(): AppStoreConfiguration {
  const environment = readProviderConfiguration(appStoreEnvironmentSchema);
  return {
    rootCertificates: environment.APP_STORE_ROOT_CERTIFICATES.map((certificate) =>
      Buffer.from(certificate, 'base64'),
    ),
    bundleId: environment.IOS_BUNDLE_ID,
    appAppleId: environment.APP_STORE_APP_ID,
    hasOnlineChecks: true,
  };
}

async function connectGooglePlay(): Promise<GooglePlayConnection> {
  const packageName = readVariable('ANDROID_PACKAGE_NAME', z.string().min(1));
  const { androidpublisher, auth } = await import('@googleapis/androidpublisher');
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: new auth.GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' }),
    timeout: GOOGLE_PLAY_TIMEOUT_MS,
  });
  return { packageName, purchases };
}

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}
