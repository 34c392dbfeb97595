import { webOriginSchema } from '@/domain/web/webOrigin';
import { z } from 'zod';
import { readProviderConfiguration } from './providerConfiguration';

export function readWebOrigin(): string {
  return readProviderConfiguration(z.object({ WEB_ORIGIN: webOriginSchema })).WEB_ORIGIN;
}
