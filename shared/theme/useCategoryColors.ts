import type { Category } from '@/domain/posts/categories';
import { CATEGORY_STYLES } from './categoryStyles';
import type { ColorPair } from './tokens';
import { useTheme } from './useTheme';

/** The colours of a category's panel. A darkened tint looks muddy, so dark panels are neutral. */
export function useCategoryColors(category: Category): ColorPair {
  const { scheme, colors } = useTheme();
  return scheme === 'light'
    ? CATEGORY_STYLES[category].light
    : { foreground: colors.text, background: colors['surface-muted'] };
}
