export const bubble = {
  verdicts: { green: 'Conviene', red: 'Mejor espera' },
  netLabel: 'libres',
  perKm: (amount: string) => `${amount}/km`,
  perHour: (amount: string) => `${amount}/h`,
  fareRead: (amount: string) => `Tarifa ${amount}`,
  reasons: {
    meetsHourlyRate: (rate: string) => `Cubre tus ${rate} por hora`,
    goalAlreadyReached: 'Meta cumplida: esto es extra',
    completesGoal: 'Con este cumples tu meta',
    losesMoney: 'No cubre ni el combustible',
    belowHourlyRate: (rate: string) => `Necesitas ${rate} por hora`,
    belowMinPerKm: (rate: string) => `Tu mínimo es ${rate} por km`,
    belowMinNet: (amount: string) => `Tu mínimo es ${amount} por viaje`,
    butCompletesGoal: (reason: string) => `${reason}, pero cumplirías tu meta`,
  },
  breakdown: {
    withheld: 'Retención',
    fuel: (distance: string) => `Combustible, ${distance}`,
    duration: 'Tiempo total',
    requiredPerHour: 'Necesitas por hora',
  },
  speech: (verdict: string, netPesos: number, perHourPesos: number) =>
    netPesos < 0
      ? `${verdict}. Pierdes dinero.`
      : `${verdict}. ${netPesos} libres, ${perHourPesos} por hora.`,
  status: {
    remaining: { label: 'Faltan', notification: (amount: string) => `Te faltan ${amount} para tu meta` },
    goalReached: {
      label: 'Meta cumplida',
      notification: (amount: string) => `Meta cumplida: llevas ${amount} libres`,
    },
  },
  labels: {
    took: 'Lo tomé',
    skip: 'Paso',
    retry: 'Reintentar',
    pause: 'Pausar',
    stop: 'Terminar',
    saving: 'Guardando…',
    saved: 'Viaje guardado',
    saveFailed: 'El viaje no se guardó',
    unreadable: 'No se pudo leer la oferta',
    cannotSee: 'No se puede ver la pantalla',
    sessionChannel: 'Turno en curso',
    alertChannel: 'Avisos del turno',
    notificationTitle: 'Rinde está leyendo ofertas',
    pausedTitle: 'Turno en pausa',
    pausedText: 'Rinde no está leyendo ofertas. Toca para reanudar.',
  },
};
