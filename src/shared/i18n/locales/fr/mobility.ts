import type { Translation } from '../../translation';
import type { mobility as english } from '../en/mobility';

export const mobility: Translation<typeof english> = {
  errors: {},
};
