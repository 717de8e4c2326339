import type { Translation } from '../../translation';
import type { map as english } from '../en/map';

export const map: Translation<typeof english> = {
  cluster: 'lieux, zoomer',
  failure: 'La carte n’a pas pu s’afficher.',
  reload: 'Recharger la carte',
};
