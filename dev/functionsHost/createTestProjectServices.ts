import type { ServerServices } from '@/functions/src/runtime/services';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import type { Endpoints } from '../endpoints';
import { createDevServerServices } from '../server/createDevServerServices';

/**
 * Builds the server's services for one test file. The Auth emulator signs clients in to the
 * stack's project only, so the file's accounts are in its tenant with the id `projectId`.
 */
export function createTestProjectServices(stack: Endpoints, projectId: string): ServerServices {
  const services = createDevServerServices({ ...stack, projectId });
  const authApp = initializeApp(
    { projectId: stack.projectId, serviceAccountId: `dev@${stack.projectId}.invalid` },
    `${projectId}-auth`,
  );
  return { ...services, auth: getAuth(authApp).tenantManager().authForTenant(projectId) };
}
