// Each export is one top-level key, in alphabetical order: t('auth.tagline').
export { auth } from './auth';
export { categories } from './categories';
export { composer } from './composer';
export { errors } from './errors';
export { posts } from './posts';
export { profileForm } from './profileForm';
export { ranks } from './ranks';
export { safety } from './safety';
export { shell } from './shell';
export { timeline } from './timeline';
export { ui } from './ui';
export { units } from './units';
export { validation } from './validation';
