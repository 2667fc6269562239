export const session = {
  start: 'Iniciar turno',
  pause: 'Pausar',
  resume: 'Reanudar',
  stop: 'Terminar',
  openSettings: 'Abrir ajustes',
  states: { capturing: 'Turno en curso: leyendo ofertas', paused: 'En pausa: no se leen ofertas' },
  started: 'Listo. Abre Uber o DiDi.',
  captureRefused: 'Sin permiso para ver la pantalla, Rinde no puede leer ofertas.',
  captureFailed: 'No se pudo leer la pantalla. Cierra otras apps que la graben e intenta de nuevo.',
  stopped: {
    title: 'Turno terminado',
    message: (date: string) => `¿Ya acabaste? Cierra tu día (${date}) para ver cuánto te quedó.`,
    notNow: 'Ahora no',
  },
  overlay: {
    request: {
      title: 'Activa la burbuja',
      message: 'Para verla encima de Uber y DiDi, Rinde necesita el permiso “Mostrar sobre otras apps”.',
    },
    instructions: {
      title: 'Solo se hace una vez',
      message: 'Abre los ajustes, busca Rinde en la lista, activa el permiso y regresa aquí.',
    },
    restricted: {
      title: '¿Android no te deja activarlo?',
      message:
        'En la información de la app, toca los tres puntos de arriba y elige “Permitir configuración restringida”. Luego intenta de nuevo.',
    },
    openAppInfo: 'Abrir información de la app',
    unsupported: {
      title: 'Este teléfono no permite la burbuja',
      message: 'Android Go no deja mostrar nada sobre otras apps, y ningún ajuste lo cambia.',
    },
    alternative: {
      title: 'Puedes seguir usando Rinde',
      message:
        'Escribe la tarifa, los km y los minutos de un viaje para saber si conviene. Tus metas, gastos e historial funcionan igual.',
    },
  },
  disclosure: {
    purpose: {
      title: 'Rinde va a leer tu pantalla',
      message: 'Solo para encontrar ofertas mientras usas otras apps. No guarda ni envía imágenes ni texto.',
    },
    wholeScreen: {
      title: 'Elige “Toda la pantalla”',
      message: 'Android te lo pregunta enseguida. Con una sola app, Rinde no ve las demás.',
    },
    sideEffects: {
      title: 'Si bloqueas el teléfono, puede pausarse',
      message: 'Durante el turno, Android también puede ocultar el texto de tus notificaciones.',
    },
    accept: 'Aceptar y continuar',
  },
  notices: {
    notificationsDenied: {
      title: 'Las notificaciones están apagadas',
      message: 'Tu turno funciona, pero Rinde no podrá avisarte si se pausa.',
    },
    cannotSee: {
      title: 'Rinde no pudo ver la pantalla',
      message:
        'Pausa, reanuda y elige “Toda la pantalla”. Si sigue igual, la otra app bloquea la lectura: usa “Agregar viaje”.',
    },
    processKilled: {
      title: 'Tu teléfono cerró Rinde a medio turno',
      message:
        'Tus viajes siguen guardados. Para evitarlo, pon la batería de Rinde en “Sin restricciones”. En Xiaomi, activa “Inicio automático”; en Samsung, sácala de las apps suspendidas.',
    },
    saveFailed: {
      title: 'Algo de tu turno no se guardó',
      message: 'Libera espacio en tu teléfono y revisa que no te falte ningún viaje.',
    },
    dayClosedElsewhere: {
      title: 'Este día ya está cerrado en tu respaldo',
      message: 'Rinde dejó de leer ofertas. Si vas a seguir, toca “Reabrir día”.',
    },
  },
};
