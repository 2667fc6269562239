export const today = {
  noPlan: {
    title: 'Planea tu día',
    message: 'Pon tu meta y tus horas, y Rinde te dice qué viajes te convienen.',
  },
  editPlan: 'Cambiar plan',
  goal: 'Meta',
  goalReached: 'Meta cumplida',
  progress: 'Avance hacia tu meta',
  remaining: 'Te faltan',
  shortfall: 'Te faltaron',
  netSoFar: 'Llevas libres',
  finalNet: 'Día cerrado. Te quedaron',
  requiredPerHour: 'Necesitas por hora',
  hoursLeft: 'Tiempo restante',
  overPlannedHours: 'Ya pasaste tus horas planeadas',
  noRecordsYet: 'Toca “Lo tomé” en la burbuja y el viaje aparece aquí.',
  noRecords: 'Hoy no has anotado nada.',
  dismiss: 'Entendido',
  plan: {
    title: 'Planear día',
    goal: 'Meta',
    hours: 'Horas',
    goalHint: 'Tu meta es lo que quieres que te quede libre, después de combustible y gastos.',
    vehicle: 'Vehículo',
    fixedCost: (amount: string) => `También cubre tu costo fijo de ${amount} al día.`,
    floorApplies: (plannedRate: string) => `Es tu mínimo de Ajustes. Para tu meta bastan ${plannedRate}.`,
    ignoresRecords: 'Sin contar lo que ya llevas en el día.',
    setUpVehicle: { car: 'Configurar auto', motorcycle: 'Configurar moto' },
    save: 'Guardar plan',
  },
  missingPrice: {
    title: (fuelName: string) => `Falta el precio de ${fuelName}`,
    message: 'Mientras tanto, Rinde calcula con tu combustible anterior.',
    action: 'Poner precio',
  },
  prompts: {
    decline: 'No, gracias',
    extendHours: {
      lastHour: {
        title: '¿Vas a manejar más tiempo?',
        message: 'Estás en tu última hora, así que cada viaje tiene que pagar más para salir en verde.',
      },
      overHours: {
        title: '¿Vas a manejar más tiempo?',
        message: 'Agrega horas y Rinde vuelve a calcular lo que necesitas para tu meta.',
      },
      accept: (hours: number) => `+${hours} h`,
      saved: 'Horas agregadas a tu plan',
    },
    keepPlannedRate: {
      title: (rate: string) => `¿Dejar ${rate} por hora como mínimo?`,
      message: 'Con la meta cumplida, hasta un viaje mal pagado puede salir en verde.',
      accept: 'Sí, dejarlo',
      saved: 'Mínimo guardado. Cámbialo en Ajustes.',
    },
  },
  waitingOffers: {
    title: 'Ofertas por confirmar',
    count: (count: number) => `${count} ${count === 1 ? 'oferta' : 'ofertas'} por confirmar`,
    review: 'Revisar',
    instructions: 'Ya estacionado, marca las que tomaste. Solo esas cuentan para tu meta.',
    net: (amount: string) => `${amount} libres`,
    discard: 'Descartar',
    discardAll: 'Descartar todas',
    discarded: (count: number): string =>
      count === 1 ? 'Oferta descartada' : `${count} ofertas descartadas`,
    empty: { title: 'Estás al día', message: 'Las ofertas que no contestes en la burbuja te esperan aquí.' },
    done: 'Listo',
  },
  lostOffers: {
    count: (count: number): string =>
      count === 1 ? 'Se perdió 1 oferta sin confirmar' : `Se perdieron ${count} ofertas sin confirmar`,
    message: 'Rinde se cerró antes de que contestaras. Si te falta un viaje, anótalo con “Agregar viaje”.',
  },
  closedDay: {
    summary: 'Ver resumen',
    reopen: 'Reabrir día',
    confirmReopen: {
      title: '¿Reabrir el día?',
      message: 'Se borran el pago y los km que escribiste al cerrarlo. Tus viajes y gastos se quedan.',
    },
  },
};
