export const LEG_MODES = [
  'walk',
  'bus',
  'tram',
  'metro',
  'ferry',
  'coach',
  'train',
  'bike',
  'car',
  'taxi',
  'carpool',
] as const;
