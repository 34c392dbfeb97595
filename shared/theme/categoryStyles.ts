import type { Category } from '@/domain/posts/categories';
import type { IconName } from '@/shared/components/ui/Icon';
import type { ColorPair } from './tokens';

interface CategoryStyle {
  icon: IconName;
  light: ColorPair;
  /** The background is the foreground at 15% over the dark surface. */
  dark: ColorPair;
}

export const CATEGORY_STYLES: Record<Category, CategoryStyle> = {
  litter: {
    icon: 'trash-bin',
    light: { foreground: '#0B7268', background: '#DDF5F1' },
    dark: { foreground: '#64DBCF', background: '#2E373D' },
  },
  patrol: {
    icon: 'flashlight',
    light: { foreground: '#3F4BB8', background: '#E8EBFF' },
    dark: { foreground: '#9CA5F7', background: '#372F43' },
  },
  helping: {
    icon: 'hand-left',
    light: { foreground: '#BE1E58', background: '#FFE7EF' },
    dark: { foreground: '#F79CBD', background: '#442D3A' },
  },
  environment: {
    icon: 'leaf',
    light: { foreground: '#2F7324', background: '#E5F5DE' },
    dark: { foreground: '#8DD881', background: '#353631' },
  },
  children: {
    icon: 'balloon',
    light: { foreground: '#A8480A', background: '#FFECDB' },
    dark: { foreground: '#E5B18F', background: '#423133' },
  },
  elderly: {
    icon: 'walk',
    light: { foreground: '#7A3DB5', background: '#F2E8FD' },
    dark: { foreground: '#CA9CF7', background: '#3E2D43' },
  },
  animals: {
    icon: 'paw',
    light: { foreground: '#82522A', background: '#F6EADC' },
    dark: { foreground: '#DCB492', background: '#403134' },
  },
  disaster: {
    icon: 'medkit',
    light: { foreground: '#B9261C', background: '#FDE8E5' },
    dark: { foreground: '#F7A29C', background: '#442E35' },
  },
  traffic: {
    icon: 'bicycle',
    light: { foreground: '#7A5E00', background: '#FFF4C7' },
    dark: { foreground: '#DABE62', background: '#40332C' },
  },
  education: {
    icon: 'school',
    light: { foreground: '#0F63A8', background: '#E0F0FD' },
    dark: { foreground: '#93C0E6', background: '#363340' },
  },
  community: {
    icon: 'people',
    light: { foreground: '#9C2A8E', background: '#FBE6F7' },
    dark: { foreground: '#F692EA', background: '#442C41' },
  },
};
