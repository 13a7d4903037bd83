import type { Translation } from '../Translation';

export const mail: Translation['mail'] = {
  to: {
    queued: 'En espera de envío a {{to}}',
    failing:
      'Aún no se envía a {{to}}. El servidor de correo no lo acepta; Ladewell sigue intentando.',
    refused: 'El servidor de correo rechazó {{to}}. Revise la dirección y envíelo de nuevo.',
    sent: 'Enviado a {{to}} · {{when}}',
    dropped: 'No se envió a {{to}} porque ya no hacía falta',
  },
  brief: {
    queued: 'En espera de envío',
    failing: 'Aún no se envía. El servidor de correo no lo acepta; Ladewell sigue intentando.',
    refused: 'El servidor de correo rechazó esta dirección. Revise que esté bien escrita.',
    sent: 'Enviado · {{when}}',
    dropped: 'No se envió',
  },
  undelivered: 'Correos sin enviar',
};
