export const TEST_CARDS = {
  succeeds: { brand: 'Visa', last4: '4417', label: 'Every charge succeeds' },
  declines: { brand: 'Mastercard', last4: '0002', label: 'Every charge is declined' },
  needsAuthentication: { brand: 'Visa', last4: '3220', label: 'Every charge needs authentication' },
  timesOut: {
    brand: 'Mastercard',
    last4: '0119',
    label: 'Charges succeed, but the response times out',
  },
} as const;

export type TestCardName = keyof typeof TEST_CARDS;

export function isTestCardName(value: unknown): value is TestCardName {
  return typeof value === 'string' && Object.hasOwn(TEST_CARDS, value);
}

/** The token contains the card's name, so that saved cards survive a restart of the simulator. */
export function getCardToken(customerId: string, cardName: TestCardName): string {
  return `pm_${cardName}_${customerId}`;
}

export function parseCardToken(token: string): TestCardName | undefined {
  const cardName = token.split('_')[1];
  return isTestCardName(cardName) ? cardName : undefined;
}
