export const wallet = {
  errors: {},
} as const;
