import type { AppArea } from './appArea';

export const liveArea: AppArea = {
  screens: [],
};
