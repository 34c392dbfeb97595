import { createContext } from 'react';

/** `true` in a start's first frame. Consumers defer content whose later mount shifts no layout. */
export const IsFirstFrame = createContext(false);
