export interface PointPack {
  /** The id of the consumable product in both stores. */
  productId: string;
  basePoints: number;
  bonusPoints: number;
}

export const POINT_PACKS: PointPack[] = [
  { productId: 'points_100', basePoints: 100, bonusPoints: 0 },
  { productId: 'points_500', basePoints: 500, bonusPoints: 25 },
  { productId: 'points_1200', basePoints: 1_200, bonusPoints: 100 },
  { productId: 'points_3000', basePoints: 3_000, bonusPoints: 400 },
];
