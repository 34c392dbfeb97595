// Each export is one top-level key, in alphabetical order: t('auth.tagline').
export { auth } from './auth';
export { badges } from './badges';
export { categories } from './categories';
export { composer } from './composer';
export { errors } from './errors';
export { pointHistory } from './pointHistory';
export { posts } from './posts';
export { profile } from './profile';
export { profileForm } from './profileForm';
export { radar } from './radar';
export { ranks } from './ranks';
export { safety } from './safety';
export { shell } from './shell';
export { timeline } from './timeline';
export { ui } from './ui';
export { units } from './units';
export { validation } from './validation';
