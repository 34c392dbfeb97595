import { APP_LINK_SEGMENTS } from '@/domain/web/appLinks';
import type { AppLinkConfiguration } from './appLinkConfiguration';

/** The files by which iOS and Android verify that the origin's links open the app, by path. */
export const ASSOCIATION_FILE_BUILDERS = new Map([
  ['/.well-known/apple-app-site-association', buildAppleAssociation],
  ['/.well-known/assetlinks.json', buildAssetLinks],
]);

function buildAppleAssociation({ ios }: AppLinkConfiguration): object {
  const detail = {
    appIDs: [`${ios.teamId}.${ios.bundleId}`],
    components: APP_LINK_SEGMENTS.map((segment) => ({ '/': `/${segment}/*` })),
  };
  return { applinks: { details: ios.teamId ? [detail] : [] } };
}

function buildAssetLinks({ android }: AppLinkConfiguration): object {
  const statement = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: android.packageName,
      sha256_cert_fingerprints: android.certificateFingerprints,
    },
  };
  return android.certificateFingerprints.length > 0 ? [statement] : [];
}
