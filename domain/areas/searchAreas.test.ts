import { searchAreas } from './searchAreas';

test.each(['藤沢市', '鵠沼海岸', '神奈川県藤沢市朝日町1-1'])(
  'searchAreas lists Fujisawa first, and once, for %j',
  (query) => {
    expect(searchAreas(query).findLastIndex(({ areaCode }) => areaCode === '14205')).toBe(0);
  },
);
