/** Each stack of local servers takes consecutive ports, so that stacks can run side by side. */
const PORT_OFFSETS = {
  app: 0,
  auth: 1,
  firestore: 2,
  functions: 3,
  inbox: 4,
  smtp: 5,
  stripe: 6,
  hub: 7,
  logging: 8,
  eventarc: 9,
  tasks: 10,
  firestoreWebsocket: 11,
  inspector: 12,
};

const PROJECT_ID_PREFIX = 'demo-ichizen-';

export interface Endpoints {
  projectId: string;
  ports: Record<keyof typeof PORT_OFFSETS, number>;
}

export function getEndpoints(appPort: number): Endpoints {
  const entries = Object.entries(PORT_OFFSETS).map(([name, offset]) => [name, appPort + offset]);
  return {
    projectId: `${PROJECT_ID_PREFIX}${appPort}`,
    // Object.fromEntries widens the keys to string.
    ports: Object.fromEntries(entries) as Endpoints['ports'],
  };
}

/** Returns the endpoints of the stack whose Firebase CLI started this process. */
export function getParentEndpoints(): Endpoints {
  const projectId = process.env.GCLOUD_PROJECT ?? '';
  if (!projectId.startsWith(PROJECT_ID_PREFIX)) {
    throw new Error(`GCLOUD_PROJECT (${projectId}) does not start with ${PROJECT_ID_PREFIX}`);
  }
  return getEndpoints(Number(projectId.slice(PROJECT_ID_PREFIX.length)));
}
