export const mobility = {
  errors: {},
} as const;
