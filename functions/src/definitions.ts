import * as handlers from './handlers';
import type { CallableDefinition } from './runtime/callable';
import type { FunctionDefinition } from './runtime/definition';

export const FUNCTION_DEFINITIONS: (CallableDefinition<unknown> | FunctionDefinition)[] =
  Object.values(handlers);
