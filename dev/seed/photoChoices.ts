import type { Category } from '@/domain/posts/categories';
import type { Post } from '@/domain/posts/post';

// Names of the files in photos/, which photos/CREDITS.md credits.

export const AVATAR_PHOTOS: Record<string, string> = {
  takeshi: 'dogs-shiba',
  mei: 'cat-on-wall',
  kenji: 'crossing-tram',
  yuki: 'snow-village',
  naomi: 'autumn-path-walker',
  haruka: 'flower-bed-tulips',
  sora: 'dog-on-grass',
  chiyo: 'carp-streamers',
  emma: 'library-bookshelves',
  hinata: 'beach-white-sand',
  lucas: 'festival-lantern-floats',
  misaki: 'cat-street',
  shonan: 'beach-sunset',
  akari: 'park-tree-avenue',
};

const PHOTOS_BY_CATEGORY: Record<Category, string[]> = {
  litter: ['litter-street', 'litter-cup-on-sand', 'litter-collected-shoes'],
  patrol: ['street-night-lamps', 'street-old-town', 'river-dusk'],
  helping: ['shopping-arcade', 'street-old-town', 'autumn-path-walker'],
  environment: ['park-tree-avenue', 'rice-seedlings', 'flower-bed-tulips'],
  children: ['carp-streamers', 'school-wooden-building', 'autumn-path-walker'],
  elderly: ['snow-village', 'street-old-town', 'snow-cleared-entrance'],
  animals: ['dog-on-grass', 'cat-on-wall', 'cat-street'],
  disaster: ['river-dusk', 'snow-village', 'snow-cleared-entrance'],
  traffic: ['crossing-tram', 'crossing-roundabout'],
  education: ['library-bookshelves', 'school-wooden-building'],
  community: ['shopping-arcade', 'street-old-town', 'carp-streamers'],
};

const COVERS_BY_SUBJECT: [subject: RegExp, photoName: string][] = [
  [/riverbank|河川敷/, 'riverbank-cherry-trees'],
  [/Beach/, 'beach-sunset'],
  [/海岸/, 'beach-white-sand'],
  [/shoes|靴/, 'litter-collected-shoes'],
  [/night round|宿場/, 'street-night-lanterns'],
  [/shopping|商店街|買い物/, 'shopping-arcade'],
  [/flower|花壇/, 'flower-bed-tulips'],
  [/saplings|里山/, 'park-tree-avenue'],
  [/stream|水質/, 'rice-seedlings'],
  [/sandbags|土のう/, 'river-dusk'],
  [/Shibas|保護犬/, 'dogs-shiba'],
  [/cats|地域猫/, 'cat-on-wall'],
  [/lanterns|提灯/, 'festival-lantern-floats'],
];

/** Returns the photos that suit `post`, cover first. `offset` varies their order. */
export function listFittingPhotos({ category, text }: Post, offset: number): string[] {
  const covers = COVERS_BY_SUBJECT.filter(([subject]) => subject.test(text)).map(
    ([, name]) => name,
  );
  const names = PHOTOS_BY_CATEGORY[category];
  return [...new Set([...covers, ...names.slice(offset % names.length), ...names])];
}
