import { FUNCTION_DEFINITIONS } from '@/functions/src/definitions';
import type { ScheduleDefinition } from '@/functions/src/runtime/schedule';
import type { ServerServices } from '@/functions/src/runtime/services';

const INTERVAL_MS = 2 * 60 * 1000;

/** Runs every scheduled function at a short interval, because the emulator fires none. */
export function startSchedules(services: ServerServices): void {
  const schedules = FUNCTION_DEFINITIONS.filter(
    (definition): definition is ScheduleDefinition => 'schedule' in definition,
  );
  for (const { run } of schedules) {
    setInterval(() => void run(services).catch(console.error), INTERVAL_MS).unref();
  }
}
