import { ApiError } from '@/domain/api/errors';
import { FUNCTION_DEFINITIONS } from '@/functions/src/definitions';
import { retryOnContention } from './contention';
import { createUnreliableServices } from './unreliableServices';
import { createWriteObserver } from './writeObserver';

const TRIGGERS = FUNCTION_DEFINITIONS.filter(({ collection }) => collection);
const DUPLICATE_PERCENT = 8;
const DELAY_PERCENT = 20;

/**
 * Runs the real handlers in-process, with the delivery guarantees of production: a request or an
 * event can arrive twice, late and out of order. `onChange` receives every trigger's events immediately.
 */
export function createBackend(random, onChange) {
  const services = createUnreliableServices(random);
  /** By function name, then by `accepted`, `retried`, `internal` or an error code. */
  const outcomeCounts = {};
  const internalErrors = [];
  const pendingDeliveries = [];

  const observeWrites = createWriteObserver(
    TRIGGERS.map(({ collection }) => collection),
    (collection, change) => {
      onChange(collection, change);
      for (const trigger of TRIGGERS) {
        if (trigger.collection === collection) enqueueEvent(trigger, change);
      }
    },
  );

  function enqueueEvent({ name, handle }, change) {
    const deliverEvent = () => runFunction(name, () => handle(services, change));
    pendingDeliveries.push(deliverEvent);
    if (random.hasChance(DUPLICATE_PERCENT)) pendingDeliveries.push(deliverEvent);
  }

  function countOutcome(name, outcome) {
    outcomeCounts[name] ??= {};
    outcomeCounts[name][outcome] = (outcomeCounts[name][outcome] ?? 0) + 1;
  }

  /** Resolves to whether `runHandler` succeeded. */
  async function runFunction(name, runHandler) {
    try {
      await observeWrites(() => retryOnContention(runHandler, () => countOutcome(name, 'retried')));
      countOutcome(name, 'accepted');
      return true;
    } catch (error) {
      countOutcome(name, error instanceof ApiError ? error.code : 'internal');
      if (!(error instanceof ApiError)) internalErrors.push(`${name}: ${error.stack}`);
      return false;
    }
  }

  /** Sends a request, at times also a simultaneous or a late copy. `onAccepted` runs at most once. */
  async function sendRequest(user, callable, input, onAccepted) {
    let isAccepted = false;
    async function deliverRequest() {
      const hasSucceeded = await runFunction(callable.name, () =>
        user.call(callable, input, services),
      );
      if (hasSucceeded && !isAccepted) onAccepted?.();
      isAccepted ||= hasSucceeded;
    }

    await Promise.all([deliverRequest(), random.hasChance(DUPLICATE_PERCENT) && deliverRequest()]);
    if (random.hasChance(DUPLICATE_PERCENT)) pendingDeliveries.push(deliverRequest);
  }

  function deliverRandomItem() {
    const [deliver] = pendingDeliveries.splice(
      random.pickInteger(0, pendingDeliveries.length - 1),
      1,
    );
    return deliver();
  }

  return {
    outcomeCounts,
    internalErrors,
    observeWrites,
    runFunction,
    sendRequest,
    runSchedule: ({ name, run }) => runFunction(name, () => run(services)),
    async deliverSomePending() {
      while (pendingDeliveries.length > 0 && !random.hasChance(DELAY_PERCENT)) {
        await deliverRandomItem();
      }
    },
    async deliverAllPending() {
      while (pendingDeliveries.length > 0) await deliverRandomItem();
    },
  };
}
