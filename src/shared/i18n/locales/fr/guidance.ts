import type { Translation } from '../../translation';
import type { guidance as english } from '../en/guidance';

export const guidance: Translation<typeof english> = {
  errors: {},
};
