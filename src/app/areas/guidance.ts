import type { AppArea } from './appArea';

export const guidanceArea: AppArea = {
  screens: [],
};
