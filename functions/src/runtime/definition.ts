import type { ServerServices } from './services';

/** A Cloud Function that is not yet bound to its services. */
export interface FunctionDefinition {
  name: string;
  createFunction: (services: ServerServices) => unknown;
}
