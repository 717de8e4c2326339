import type { AppArea } from './appArea';

export const accountArea: AppArea = {
  screens: [],
};
