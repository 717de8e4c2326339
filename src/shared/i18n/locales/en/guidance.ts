export const guidance = {
  errors: {},
} as const;
