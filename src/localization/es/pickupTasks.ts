import type { Translation } from '../Translation';

export const pickupTasks: Translation['pickup']['tasks'] = {
  arrival: {
    next: 'Ahora: registre su llegada',
    problem: 'Falta registrar la llegada',
    action: 'Ir a Llegada',
  },
  endBreak: {
    next: 'Está en un descanso',
    detail: 'El reloj está en pausa. Al escanear vuelve a correr.',
    action: 'Volver al trabajo',
  },
  idFront: {
    next: 'Ahora: fotografíe el frente de la ID',
    problem: 'Falta el frente de la ID',
    detail: 'Pida al cliente su licencia de manejo u otra identificación con foto.',
    action: 'Fotografiar ID',
  },
  idName: {
    next: 'Ahora: escriba el nombre de la ID',
    problem: 'Falta el nombre de la ID',
    detail: 'Escríbalo tal como está impreso.',
    action: 'Escribir nombre',
  },
  items: {
    next_one: 'Ahora: escanee {{count}} artículo',
    next_other: 'Ahora: escanee {{count}} artículos',
    problem_one: '{{count}} artículo sin escanear',
    problem_other: '{{count}} artículos sin escanear',
    action: 'Escanear',
  },
  photos: { next: 'Ahora: tome fotos y anote los daños', action: 'Tomar fotos' },
  paperwork: {
    next: 'Ahora: revise el conocimiento de embarque',
    detail: 'Ya está lleno. Repáselo con el cliente.',
    action: 'Ver documentos',
  },
  hours: {
    next: 'Ahora: confirme las horas trabajadas',
    problem: 'Falta confirmar las horas',
    detail: 'De ellas dependen los cargos del recibo.',
    action: 'Ver el recibo',
  },
  customerSignature: {
    next: 'Ahora: firma el cliente',
    problem: 'Falta la firma del cliente',
    action: 'Firma el cliente',
  },
  crewSignature: {
    next: 'Ahora: firma el encargado',
    problem: 'Falta la firma del encargado',
    detail: 'El encargado firma el mismo documento por la empresa.',
    action: 'Ir a firmar',
  },
  finish: { next: 'Ahora: revise y termine' },

  officeChange: {
    problem: 'La oficina cambió este trabajo después de su llegada',
    detail: 'Revise las direcciones, las instrucciones y los artículos.',
    action: 'Ver cambios',
  },
  overEstimate: {
    next: 'Ahora: confirme el precio antes de cargar',
    problem: 'Hay más de lo estimado: confirme el precio antes de cargar',
    detail: 'La carga suma {{volume}}. El estimado era por {{estimated}}.',
    action: 'Confirmar precio',
  },
  overCapacity: {
    problem: 'Puede que la carga no quepa',
    detail: '{{volume}} es más de lo que cabe en {{truck}}. Llame a despacho.',
    action: 'Ver artículos',
  },
  renumbered: {
    problem_one: '{{count}} artículo agregado tiene un número nuevo',
    problem_other: '{{count}} artículos agregados tienen números nuevos',
    item: '{{name}} ahora es el {{number}}',
    detail: '{{list}}. Corrija el número escrito a mano.',
    action: 'Ver artículos',
  },
  missingItems: {
    problem_one: 'Falta {{count}} artículo que sí se cargó',
    problem_other: 'Faltan {{count}} artículos que sí se cargaron',
    action: 'Ver artículos',
  },
  damageWithoutPhoto: {
    next_one: 'Ahora: fotografíe {{count}} artículo dañado',
    next_other: 'Ahora: fotografíe {{count}} artículos dañados',
    problem_one: '{{count}} artículo dañado no tiene foto',
    problem_other: '{{count}} artículos dañados no tienen foto',
    action: 'Agregar fotos',
  },
  highValueWithoutPhoto: {
    next_one: 'Ahora: fotografíe {{count}} artículo de alto valor',
    next_other: 'Ahora: fotografíe {{count}} artículos de alto valor',
    problem_one: '{{count}} artículo de alto valor no tiene foto',
    problem_other: '{{count}} artículos de alto valor no tienen foto',
    action: 'Agregar fotos',
  },
  idNameDiffers: {
    problem: 'El nombre de la ID no es el del cliente',
    detail: 'La ID dice {{idName}}. El trabajo es de {{name}}.',
    action: 'Revisar la ID',
  },
  noPhoto: {
    problem_one: '{{count}} artículo no tiene foto',
    problem_other: '{{count}} artículos no tienen foto',
    action: 'Agregar fotos',
  },
  idBack: {
    problem: 'Falta el reverso de la ID',
    detail: 'Para terminar bastan el frente y el nombre.',
    action: 'Tomar reverso',
  },
};
