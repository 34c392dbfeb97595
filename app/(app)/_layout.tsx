export { SignedInLayout as default } from '@/features/shell/layouts/SignedInLayout';

// Puts the tabs under a screen that a link opens, so that going back leads to Timeline.
export const unstable_settings = { anchor: '(tabs)' };
