import type { CollectionDefinition } from '@/domain/documents';
import { onDocumentWritten } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import type { EventHandlerOptions } from 'firebase-functions/options';
import { ZodError } from 'zod';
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

/**
 * Defines a function that runs after each write to a collection. It drops and logs an event that
 * involves a document that fails its schema, because each retry would fail in the same way.
 */
export function defineTrigger<Document>(
  specification: TriggerSpecification<Document>,
): TriggerSpecification<Document> & FunctionDefinition {
  const { name, collection, options, handle } = specification;
  const schema = collection.schema.optional();

  function createFunction(services: ServerServices): unknown {
    const document = `${collection.path}/{id}`;
    return onDocumentWritten(
      { ...options, document, retry: true },
      async ({ data, document: path }) => {
        try {
          await handle(services, {
            before: schema.parse(data?.before.data()),
            after: schema.parse(data?.after.data()),
          });
        } catch (error) {
          if (!(error instanceof ZodError)) throw error;
          logger.error(`${name} dropped the event of document (${path})`, { issues: error.issues });
        }
      },
    );
  }

  return { ...specification, createFunction };
}
