export const live = {
  errors: {},
} as const;
