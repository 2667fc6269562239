import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../contract/accounts';
import type { PageText } from './text-en';

export const SPANISH_TEXT: PageText = {
  otherLanguage: { code: 'en', name: 'English' },
  independence:
    'Rinde es independiente. No tiene relación con Uber, DiDi, otras plataformas de viajes ni con ningún gobierno.',
  privacy: {
    title: 'Privacidad',
    summary:
      'Lo que hay en tu pantalla nunca sale de tu teléfono. Puedes usar Rinde sin cuenta hasta que te suscribas.',
    sections: [
      {
        heading: 'Tu pantalla',
        paragraphs: [
          'Durante una sesión, Rinde lee la pantalla solo para encontrar ofertas de viaje. Lo hace en tu teléfono. No guarda ni envía imágenes ni texto de la pantalla, y lo que no es una oferta se descarta al momento.',
          'De cada viaje guarda solo números, el veredicto y la hora: nunca direcciones ni datos del pasajero. Rinde nunca acepta viajes por ti ni entra a tu cuenta de Uber o DiDi.',
        ],
      },
      {
        heading: 'Lo que recibe Google',
        paragraphs: [
          'Rinde reconoce el texto con ML Kit de Google, en tu teléfono. ML Kit no le envía imágenes ni texto a Google, pero sí métricas de uso y rendimiento, como el modelo del teléfono, la versión de la app, un identificador de la instalación, el tamaño de las imágenes y el tiempo de proceso. Rinde no puede desactivarlas.',
        ],
      },
      {
        heading: 'Tu ubicación',
        paragraphs: [
          'Si das permiso, tu ubicación aproximada sirve para mostrarte gasolineras cercanas. La app descarga la lista de todo el país y busca en tu teléfono, así que tu ubicación nunca se envía. Los precios salen de datos públicos del gobierno.',
        ],
      },
      {
        heading: 'Si entras con tu correo',
        paragraphs: [
          'Nuestro servidor guarda tu correo, cuándo entraste, las fechas de tu prueba y un respaldo. El respaldo tiene tu país, planes, horarios de sesión, viajes, gastos con sus notas, vehículo, gasolinera elegida y ajustes. Lo usamos solo para restaurar tus datos. No tiene cifrado de extremo a extremo.',
          'Nuestro proveedor de correo recibe tu dirección para entregarte los códigos.',
        ],
      },
      {
        heading: 'Si te suscribes',
        paragraphs: [
          'Pagas en la página de Mercado Pago y nunca vemos tu tarjeta. Le damos a Mercado Pago el correo que escribes para el pago. Guardamos ese correo, el país, el precio, el estado de la suscripción y el identificador, la fecha y el resultado de cada cobro.',
        ],
      },
      {
        heading: 'Registros y abusos',
        paragraphs: [
          'Nuestro servidor ve tu dirección IP cuando la app se conecta, pero sus registros no guardan direcciones IP ni correos. Para frenar abusos, cuenta las solicitudes con una huella cifrada de tu IP, tu correo o tu cuenta, y la borra en menos de dos días. No vendemos tus datos ni mostramos publicidad.',
        ],
      },
      {
        heading: 'Tus derechos',
        paragraphs: [
          'Puedes corregir tus registros en la app y exportarlos desde Ajustes. Conservamos tu cuenta hasta que la borres, en Ajustes o en este sitio. Al borrarla se cancela la suscripción y se elimina todo lo que guarda la cuenta. Mercado Pago conserva sus propios registros de pago.',
        ],
      },
    ],
    contactHeading: 'Quién es responsable',
    contact: 'Para consultar, corregir o borrar tus datos, u oponerte a su uso, escribe a',
  },
  deleteAccount: {
    title: 'Borra tu cuenta',
    summary:
      'Se cancela tu suscripción y se borran tu cuenta y su respaldo para siempre. Pierdes el tiempo pagado que te quede.',
    phoneNote:
      'Los registros de tu teléfono se quedan ahí. Para quitarlos, usa Ajustes en la app o desinstálala.',
    emailLabel: 'Correo de tu cuenta',
    sendCode: 'Enviarme un código',
    codeSent: `Enviamos un código de 6 dígitos, que vence en ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos, a`,
    codeLabel: 'Código',
    confirm: 'Borrar mi cuenta para siempre',
    resendCode: 'Enviar otro código',
    deleted: 'Borramos tu cuenta y su respaldo. Si tenías suscripción, ya no se renovará.',
    noAccount: 'Ese correo no tiene cuenta, así que no había nada que borrar. ¿Usaste otro?',
    errors: {
      emailInvalid: 'Revisa el correo. Debe verse como nombre@ejemplo.com.',
      codeIncorrect: 'Ese no es el código. Revisa los 6 dígitos del último correo.',
      codeExpired: 'Ese código ya no sirve. Pide otro.',
      rateLimited: 'Demasiados intentos. Prueba más tarde.',
      unavailable: 'No pudimos hacerlo ahora. Intenta de nuevo en unos minutos.',
    },
  },
  checkoutReturn: {
    title: 'Regresa a Rinde',
    summary: 'Abre la app para ver si ya pasó tu pago.',
    note: 'Mercado Pago puede tardar unas horas en confirmarlo. No hace falta que pagues otra vez.',
  },
};
