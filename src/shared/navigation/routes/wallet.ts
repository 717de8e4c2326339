export type WalletRoutes = {
  Wallet: undefined;
};
