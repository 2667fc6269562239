import type { CaptureConfig, OfferContent, SessionStatus } from '../../src/ports/offer-reader';

export const CAPTURE_CONFIG: CaptureConfig = {
  plausibleFarePesos: { min: 8, max: 5_000 },
  languageTag: 'es-MX',
  labels: {
    took: 'Lo tomé',
    skip: 'Saltar',
    retry: 'Reintentar',
    pause: 'Pausar',
    stop: 'Terminar',
    saving: 'Guardando',
    saved: 'Guardado',
    saveFailed: 'No se guardó',
    unreadable: 'No se pudo leer',
    cannotSee: 'No se ve la pantalla',
    sessionChannel: 'Sesión',
    alertChannel: 'Avisos',
    notificationTitle: 'Sesión activa',
    pausedTitle: 'Sesión en pausa',
    pausedText: 'Toca para continuar',
  },
};

export const SESSION_STATUS: SessionStatus = {
  idleLabel: 'Faltan',
  idleValue: '$1,200',
  notificationText: 'Faltan $1,200',
  isVoiceEnabled: true,
  isVibrationEnabled: true,
};

export const OFFER_CONTENT: OfferContent = {
  offerId: 'offer-1',
  verdict: 'green',
  verdictLabel: 'Conviene',
  net: '$76',
  netLabel: 'te quedan',
  perKm: '$6.33/km',
  perHour: '$182.40/h',
  reason: 'Supera "tu meta" \\ de\n$150/h',
  fare: 'Tarifa $100',
  breakdown: [{ label: 'Gasolina', value: '−$24' }],
  speech: 'Conviene',
};
