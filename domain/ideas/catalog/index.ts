import { CATEGORIES } from '../../posts/categories';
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

const IDEAS_BY_CATEGORY = {
  litter: LITTER_IDEAS,
  patrol: PATROL_IDEAS,
  helping: HELPING_IDEAS,
  environment: ENVIRONMENT_IDEAS,
  children: CHILDREN_IDEAS,
  elderly: ELDERLY_IDEAS,
  animals: ANIMALS_IDEAS,
  disaster: DISASTER_IDEAS,
  traffic: TRAFFIC_IDEAS,
  education: EDUCATION_IDEAS,
  community: COMMUNITY_IDEAS,
};

/** No idea may send anyone into danger, to a disaster area or toward children they do not know. */
export const IDEAS: Idea[] = CATEGORIES.flatMap((category) =>
  IDEAS_BY_CATEGORY[category].map((idea) => ({ ...idea, category })),
);
