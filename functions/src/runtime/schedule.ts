import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';
import type { FunctionDefinition } from './definition';
import type { ServerServices } from './services';

interface ScheduleSpecification {
  name: string;
  /** In Cloud Scheduler's syntax and Japan time, such as `every day 04:00`. */
  schedule: string;
  options?: Pick<ScheduleOptions, 'memory' | 'secrets' | 'timeoutSeconds'>;
  /** Must be idempotent: a failed run is retried. */
  run: (services: ServerServices) => Promise<void>;
}

export type ScheduleDefinition = ScheduleSpecification & FunctionDefinition;

export function defineSchedule(specification: ScheduleSpecification): ScheduleDefinition {
  const { schedule, options, run } = specification;
  return {
    ...specification,
    createFunction: (services) =>
      onSchedule({ ...options, schedule, timeZone: 'Asia/Tokyo', retryCount: 2 }, () =>
        run(services),
      ),
  };
}
