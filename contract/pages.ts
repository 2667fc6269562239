/** Web pages of the server. Each takes `?language=es` or `en`, and defaults to Spanish. */
export const PAGE_PATHS = {
  privacy: '/privacy',
  deleteAccount: '/delete-account',
  checkoutReturn: '/checkout-return',
} as const;
