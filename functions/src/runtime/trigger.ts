import type { CollectionDefinition } from '@/domain/documents';
import { onDocumentWritten } from 'firebase-functions/firestore';
import type { EventHandlerOptions } from 'firebase-functions/options';
import type { FunctionDefinition } from './definition';
import type { ServerServices } from './services';

/** `before` is absent for a creation, and `after` for a deletion. */
interface DocumentChange<Document> {
  before?: Document;
  after?: Document;
}

interface TriggerSpecification<Document> {
  name: string;
  collection: CollectionDefinition<Document>;
  options?: Pick<EventHandlerOptions, 'memory' | 'secrets' | 'timeoutSeconds'>;
  /** Must be idempotent: events repeat, arrive unordered, and are retried after an error. */
  handle: (services: ServerServices, change: DocumentChange<Document>) => Promise<void>;
}

/** Defines a function that runs after each write to a collection. */
export function defineTrigger<Document>(
  specification: TriggerSpecification<Document>,
): TriggerSpecification<Document> & FunctionDefinition {
  const { collection, options, handle } = specification;
  const schema = collection.schema.optional();

  function createFunction(services: ServerServices): unknown {
    const document = `${collection.path}/{id}`;
    return onDocumentWritten({ ...options, document, retry: true }, ({ data }) =>
      handle(services, {
        before: schema.parse(data?.before.data()),
        after: schema.parse(data?.after.data()),
      }),
    );
  }

  return { ...specification, createFunction };
}
