import type { Category } from '@/domain/posts/categories';
import { CATEGORY_COLORS } from './categoryColors';
import type { ColorPair } from './tokens';
import { useTheme } from './useTheme';

/** The colours of a category's panel. A darkened tint looks muddy, so dark panels are neutral. */
export function useCategoryColors(category: Category): ColorPair {
  const { scheme, colors } = useTheme();
  return scheme === 'light'
    ? CATEGORY_COLORS[category]
    : { foreground: colors.text, background: colors['surface-muted'] };
}
