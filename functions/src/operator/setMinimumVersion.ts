import { MINIMUM_VERSIONS, platformSchema } from '@/domain/appVersions/minimumVersion';
import { z } from 'zod';
import { getCollection } from '../runtime/database';
import { parseInput } from '../runtime/parseInput';
import type { ServerServices } from '../runtime/services';

const operandsSchema = z.object({ platform: platformSchema }).and(MINIMUM_VERSIONS.schema);

/** `operands` are a platform, a version and a store URL. Resolves to the command's output. */
export async function setMinimumVersion(
  services: ServerServices,
  operands: string[],
): Promise<string> {
  const { platform, version, storeUrl } = parseInput(operandsSchema, {
    platform: operands[0]?.toLowerCase(),
    version: operands[1],
    storeUrl: operands[2],
  });
  await getCollection(services, MINIMUM_VERSIONS).doc(platform).set({ version, storeUrl });
  return `The ${platform} app now requires version ${version}, and links to ${storeUrl}`;
}
