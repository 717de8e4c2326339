import tokens from '@vialo/design-tokens/tokens.json';

/** The same in both themes, so that an inspector recognises an active ticket. */
export const TICKET_COLORS = {
  fill: tokens.colors.light.brand,
  text: tokens.colors.light['on-brand'],
  status: tokens.colors.light.success,
};
