import type { Translation } from '../../translation';
import type { wallet as english } from '../en/wallet';

export const wallet: Translation<typeof english> = {
  errors: {},
};
