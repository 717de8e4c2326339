import type { Translation } from '../../translation';
import type { live as english } from '../en/live';

export const live: Translation<typeof english> = {
  errors: {},
};
