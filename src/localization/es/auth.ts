import type { Translation } from '../Translation';

export const auth: Translation['auth'] = {
  tagline: 'Del primer estimado a la última caja.',
  backToSignIn: 'Volver a iniciar sesión',
  fields: {
    name: 'Su nombre',
    email: 'Correo',
    password: 'Contraseña',
    newPassword: 'Contraseña nueva',
    passwordHint: '{{min}} caracteres o más. Funcionan bien varias palabras sin relación.',
    code: 'Código',
    codeHint: 'Los {{length}} dígitos del correo.',
  },
  resend: { action: 'Enviar otro código', done: 'Va en camino un código nuevo.' },
  server: {
    title: 'Conéctese a su empresa',
    intro:
      'Escanee el código en los Ajustes de un compañero o escriba la dirección de su invitación.',
    scan: 'Escanear el código',
    whereToScan: 'Un compañero lo encuentra en Ajustes, en Conectar dispositivo.',
    typeInstead: 'También puede escribir la dirección.',
    address: 'Dirección del servidor',
    submit: 'Conectar',
    change: 'Servidor: {{host}}',
  },
  signIn: {
    submit: 'Iniciar sesión',
    forgot: '¿Olvidó su contraseña?',
    newHere: '¿Primera vez en Ladewell?',
    join: 'Usar una invitación',
    signUp: 'Crear una cuenta',
    expired:
      'Su sesión terminó. Vuelva a iniciarla: lo que no se ha enviado sigue guardado en este dispositivo.',
    emptyServer: 'Este servidor aún no tiene empresa. Cree una cuenta para registrar la suya.',
  },
  underWay: {
    title: 'Trabajo en curso',
    message: '¿Sin señal? Continúe ahora e inicie sesión después para enviarlo.',
    resume: 'Continuar el trabajo #{{number}}',
  },
  signUp: {
    intro: 'Para quien registra la empresa. Los demás entran por invitación.',
    submit: 'Crear cuenta',
  },
  verify: {
    sentTo: 'Enviamos un correo a {{email}}. Escriba el código o abra el enlace.',
    intro: 'Escriba el código del correo y la contraseña que eligió.',
    submit: 'Confirmar',
    startOver: 'Empezar de nuevo',
  },
  join: {
    intro: 'Escriba el código de su invitación y elija una contraseña.',
    submit: 'Unirse',
  },
  forgot: {
    intro: 'Le enviaremos un código por correo para crear una nueva.',
    submit: 'Enviar código',
  },
  reset: {
    intro:
      'Si este correo tiene cuenta, el código va en camino. Al cambiar la contraseña se cierran sus demás sesiones.',
    introWithCode: 'Al cambiar la contraseña se cierran sus demás sesiones.',
    submit: 'Guardar e iniciar sesión',
  },
  company: {
    intro: 'Usted la administrará. Puede cambiar ambos datos después.',
    name: 'Nombre de la empresa',
    submit: 'Crear empresa',
    invited: 'Me invitaron a una empresa',
  },
  zone: {
    label: 'Zona horaria',
    hint: 'Todas las fechas y horas siguen este horario.',
    here: 'Este dispositivo',
    eastern: 'Hora del Este',
    central: 'Hora del Centro',
    mountain: 'Hora de la Montaña',
    arizona: 'Hora de Arizona',
    pacific: 'Hora del Pacífico',
    alaska: 'Hora de Alaska',
    hawaii: 'Hora de Hawái',
  },
};
