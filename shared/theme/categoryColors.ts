import type { Category } from '@/domain/posts/categories';
import type { ColorPair } from './tokens';

/** For light surfaces. Screens use useCategoryColors, which follows the scheme. */
export const CATEGORY_COLORS: Record<Category, ColorPair> = {
  litter: { foreground: '#0B7268', background: '#DDF5F1' },
  patrol: { foreground: '#3F4BB8', background: '#E8EBFF' },
  helping: { foreground: '#BE1E58', background: '#FFE7EF' },
  environment: { foreground: '#2F7324', background: '#E5F5DE' },
  children: { foreground: '#A8480A', background: '#FFECDB' },
  elderly: { foreground: '#7A3DB5', background: '#F2E8FD' },
  animals: { foreground: '#82522A', background: '#F6EADC' },
  disaster: { foreground: '#B9261C', background: '#FDE8E5' },
  traffic: { foreground: '#7A5E00', background: '#FFF4C7' },
  education: { foreground: '#0F63A8', background: '#E0F0FD' },
  community: { foreground: '#9C2A8E', background: '#FBE6F7' },
};
