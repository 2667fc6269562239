/** The stand-in's seller accounts. Each token sees only the subscriptions in its own currency. */
export const SELLERS = {
  MX: { currency: 'MXN', accessToken: 'stand-in-token-mx', webhookSecret: 'stand-in-secret-mx' },
  AR: { currency: 'ARS', accessToken: 'stand-in-token-ar', webhookSecret: 'stand-in-secret-ar' },
};
