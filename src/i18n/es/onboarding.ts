export const onboarding = {
  step: (stepNumber: number, stepCount: number) => `Paso ${stepNumber} de ${stepCount}`,
  welcome: {
    headline: { title: 'Lo que de verdad te queda', message: 'Para quien maneja Uber o DiDi.' },
    verdict: {
      title: 'Mira si el viaje conviene',
      message: 'Verde o rojo, ya restando el combustible.',
    },
    goal: { title: 'Llega a tu meta', message: 'Siempre sabes cuánto te falta.' },
    books: { title: 'Cuentas claras', message: 'Tu ganancia real al final del día.' },
    start: 'Empezar',
    signIn: 'Ya tengo cuenta',
  },
  privacy: {
    title: 'Tu privacidad',
    screen: {
      title: 'Tu pantalla no sale del teléfono',
      message:
        'Rinde la lee solo durante tu turno, para encontrar ofertas. No guarda ni envía imágenes ni texto, y lo que no es una oferta se descarta al momento.',
    },
    trips: {
      title: 'De cada viaje, solo números',
      message: 'Montos, distancia, tiempo, hora y si convenía. Nunca direcciones ni datos del pasajero.',
    },
    control: {
      title: 'Tú decides',
      message: 'Rinde nunca acepta viajes por ti ni entra a tu cuenta de Uber o DiDi.',
    },
    metrics: {
      title: 'Lo que recibe Google',
      message:
        'El texto se reconoce en tu teléfono con ML Kit, que envía a Google métricas de uso y rendimiento, como el modelo del teléfono y un identificador de la instalación. Nunca envía lo que hay en pantalla.',
    },
    account: {
      title: 'La cuenta es opcional',
      message:
        'Si entras con tu correo, nuestro servidor lo guarda con tu suscripción y un respaldo de tus registros y ajustes. Puedes borrarlo todo en Ajustes.',
    },
    independence: {
      title: 'Rinde es independiente',
      message: 'No tiene relación con Uber, DiDi, otras plataformas ni con ningún gobierno.',
    },
  },
  permissions: {
    title: 'Permisos',
    introduction: 'Rinde te pide cada uno cuando lo necesita.',
    overlay: { title: 'Mostrar sobre otras apps', message: 'Para poner la burbuja encima de Uber y DiDi.' },
    capture: {
      title: 'Captura de pantalla',
      message: 'Para leer las ofertas. Android te pregunta en cada turno y te avisa mientras está activa.',
    },
    notifications: {
      title: 'Notificaciones',
      message: 'Para que veas que tu turno sigue en curso y cuánto te falta.',
    },
    location: {
      title: 'Ubicación aproximada',
      message: 'Opcional, para buscar precios cerca de ti. No sale de tu teléfono.',
    },
  },
  country: {
    title: 'Tu país',
    question: '¿Dónde manejas?',
    currencies: { MX: 'Pesos mexicanos', AR: 'Pesos argentinos' },
    currencyUse: 'Para tus metas, viajes y gastos.',
    fuelPrices: 'Precios de combustible',
    fuelSource: (publisher: string) => `De los datos públicos de la ${publisher}.`,
    lockWarning: 'Cuando ya tengas días registrados, el país no se puede cambiar.',
  },
  vehicle: {
    title: 'Tu vehículo',
    type: '¿Qué manejas?',
    fuelType: 'Combustible',
    consumption: (unit: string) => `Kilómetros por ${unit}`,
    consumptionHints: {
      car: 'En ciudad, un auto suele dar de 10 a 16.',
      motorcycle: 'En ciudad, una moto suele dar de 30 a 45.',
    },
    pastTripsUnchanged: 'Los viajes que ya guardaste no cambian.',
    saved: 'Vehículo guardado',
  },
};
