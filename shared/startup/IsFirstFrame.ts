import { createContext } from 'react';

/** `true` in the first frame of a start, which leaves out what can follow without moving anything. */
export const IsFirstFrame = createContext(false);
