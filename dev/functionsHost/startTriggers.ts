import { FUNCTION_DEFINITIONS } from '@/functions/src/definitions';
import type { ServerServices } from '@/functions/src/runtime/services';
import type { defineTrigger } from '@/functions/src/runtime/trigger';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

type Trigger = ReturnType<typeof defineTrigger>;
type EventSnapshot = Pick<DocumentSnapshot, 'data'>;

interface TriggerFunction {
  run: (event: { data: { before: EventSnapshot; after: EventSnapshot } }) => Promise<void>;
}

const MISSING_DOCUMENT: EventSnapshot = { data: () => undefined };

const TRIGGERS = FUNCTION_DEFINITIONS.filter(
  (definition): definition is Trigger => 'collection' in definition,
);

/**
 * Runs each trigger on the changes that a listener on its collection reports. The database must be
 * empty. Resolves to a function that unsubscribes and waits for the invocations in progress.
 */
export async function startTriggers(services: ServerServices): Promise<() => Promise<void>> {
  const invocations: Promise<void>[] = [];

  function subscribeTrigger({ collection, createFunction }: Trigger): Promise<() => void> {
    // A definition's function is typed `unknown`. A trigger's comes from onDocumentWritten.
    const { run } = createFunction(services) as TriggerFunction;
    const snapshotsById = new Map<string, EventSnapshot>();

    return new Promise((resolve, reject) => {
      const unsubscribe = services.firestore.collection(collection.path).onSnapshot((snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          const before = snapshotsById.get(doc.id) ?? MISSING_DOCUMENT;
          const after = type === 'removed' ? MISSING_DOCUMENT : doc;
          snapshotsById.set(doc.id, after);
          const event = { data: { before, after } };
          invocations.push(Promise.resolve(event).then(run).catch(console.error));
        }
        resolve(unsubscribe);
      }, reject);
    });
  }

  const unsubscribeFunctions = await Promise.all(TRIGGERS.map(subscribeTrigger));
  return async () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    await Promise.all(invocations);
  };
}
