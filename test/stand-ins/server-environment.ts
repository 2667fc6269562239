import { SELLERS } from './mercado-pago/sellers';

interface ServiceUrls {
  databaseUrl: string;
  publicUrl: string;
  smtpUrl: string;
  mercadoPagoUrl: string;
}

/** Environment variables that point the real server at stand-ins. */
export function createServerEnvironment(urls: ServiceUrls): Record<string, string> {
  return {
    DATABASE_URL: urls.databaseUrl,
    PUBLIC_URL: urls.publicUrl,
    SMTP_URL: urls.smtpUrl,
    MERCADO_PAGO_API_URL: urls.mercadoPagoUrl,
    TRUSTED_PROXIES: 'loopback',
    HASH_SECRET: 'a secret for development and tests only',
    MAIL_FROM: 'codes@rinde.example',
    OPERATOR_NAME: 'Rinde (development)',
    OPERATOR_EMAIL: 'privacy@rinde.example',
    MX_PRICE_PESOS: '99',
    MX_MERCADO_PAGO_ACCESS_TOKEN: SELLERS.MX.accessToken,
    MX_MERCADO_PAGO_WEBHOOK_SECRET: SELLERS.MX.webhookSecret,
    AR_PRICE_PESOS: '5999.50',
    AR_MERCADO_PAGO_ACCESS_TOKEN: SELLERS.AR.accessToken,
    AR_MERCADO_PAGO_WEBHOOK_SECRET: SELLERS.AR.webhookSecret,
  };
}
