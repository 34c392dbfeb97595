import type { Idea } from '../idea';
import { ANIMALS_IDEAS } from './animals';
import { CHILDREN_IDEAS } from './children';
import { COMMUNITY_IDEAS } from './community';
import { DISASTER_IDEAS } from './disaster';
import { EDUCATION_IDEAS } from './education';
import { ELDERLY_IDEAS } from './elderly';
import { ENVIRONMENT_IDEAS } from './environment';
import { HELPING_IDEAS } from './helping';
import { LITTER_IDEAS } from './litter';
import { PATROL_IDEAS } from './patrol';
import { TRAFFIC_IDEAS } from './traffic';

/** No idea may send anyone into danger, to a disaster area or toward children they do not know. */
export const IDEAS: Idea[] = [
  ...LITTER_IDEAS,
  ...PATROL_IDEAS,
  ...HELPING_IDEAS,
  ...ENVIRONMENT_IDEAS,
  ...CHILDREN_IDEAS,
  ...ELDERLY_IDEAS,
  ...ANIMALS_IDEAS,
  ...DISASTER_IDEAS,
  ...TRAFFIC_IDEAS,
  ...EDUCATION_IDEAS,
  ...COMMUNITY_IDEAS,
];
