export const history = {
  view: 'Ver por',
  views: { days: 'Días', week: 'Semana', month: 'Mes' },
  net: {
    days: (dayCount: number) => `Libre en los últimos ${dayCount} días`,
    week: 'Libre en la semana',
    month: 'Libre en el mes',
  },
  previous: { week: 'Semana anterior', month: 'Mes anterior' },
  next: { week: 'Semana siguiente', month: 'Mes siguiente' },
  goalsReached: (reachedCount: number, plannedCount: number) =>
    `Meta cumplida en ${reachedCount} de ${plannedCount} ${plannedCount === 1 ? 'día' : 'días'}`,
  chart: {
    loading: 'Cargando la gráfica…',
    failed: { title: 'No se pudo mostrar la gráfica', message: 'Abajo están las cifras de cada día.' },
    description: (bestDate: string, bestNet: string) =>
      `Gráfica de lo que te quedó libre cada día. El mejor fue el ${bestDate}, con ${bestNet}. La lista de días tiene todas las cifras.`,
  },
  spending: { title: 'En qué se fue el dinero', income: 'Cobraste' },
  empty: {
    title: 'Todavía no hay días',
    message: 'Planea tu primer día y aquí verás cuánto te quedó libre.',
    action: 'Ir a Hoy',
  },
  emptyPeriod: { title: 'Nada en estas fechas', message: 'Usa las flechas para ver otras.' },
};
