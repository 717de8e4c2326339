import type { AppArea } from './appArea';

export const walletArea: AppArea = {
  screens: [],
};
