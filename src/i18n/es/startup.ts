export const startup = {
  failures: {
    unreadableDatabase: {
      title: 'No se pudieron abrir tus registros',
      message: 'No se ha borrado nada. Libera espacio o reinicia tu teléfono y vuelve a intentar.',
    },
    newerDatabase: {
      title: 'Actualiza Rinde',
      message:
        'Tus registros son de una versión más nueva de Rinde. Siguen ahí: actualiza la app para abrirlos.',
    },
  },
  stillFailing: 'Tus registros siguen sin abrir',
  startOver: 'Empezar de cero',
  confirmStartOver: {
    title: '¿Borrar los registros de este teléfono?',
    message:
      'Se borran tus viajes, gastos y ajustes para siempre. Solo podrás recuperar lo que esté respaldado en tu cuenta.',
    confirmLabel: 'Borrar y empezar de cero',
  },
  crash: {
    title: 'No se pudo mostrar esta pantalla',
    message: 'Lo que ya guardaste sigue ahí. Si vuelve a pasar, cierra Rinde y ábrela de nuevo.',
  },
};
