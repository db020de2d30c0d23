export const WALLET_UNAVAILABLE = {
  status: 409,
  code: 'wallet_unavailable',
  title: 'Wallet passes are not available.',
};
