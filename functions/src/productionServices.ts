import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { ServerServices } from './runtime/services';

export function createProductionServices(app: App): ServerServices {
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    getNow: () => new Date(),
  };
}
