import { createContext } from 'react';

/** Focuses the comment field. `null` outside Post Detail. */
export const FocusCommentFieldContext = createContext<(() => void) | null>(null);
