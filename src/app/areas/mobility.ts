import type { AppArea } from './appArea';

export const mobilityArea: AppArea = {
  screens: [],
};
