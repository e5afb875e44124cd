import { defineBlock } from '../parts/generic/shapes';

export const createBakingPaper = defineBlock(
  { color: '#f3e9d4', gloss: 0, translucency: 0.5, warp: [5, 120], bumps: [[3, 70]] },
  [690, 690],
  3,
  2,
);
