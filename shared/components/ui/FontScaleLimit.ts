import { createContext } from 'react';
import { MAX_FONT_SCALE } from '@/shared/theme/tokens';

/** The largest multiplier that the system's text size applies to each Typography inside. */
export const FontScaleLimit = createContext(MAX_FONT_SCALE);
