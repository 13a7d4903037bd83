import type { Translation } from '../Translation';

export const pricing: Translation['pricing'] = {
  crewRates: {
    title: 'Tarifas por cuadrilla',
    hint: 'Una cuadrilla de este tamaño empieza con su propia tarifa. Las demás, con la tarifa base.',
    add: 'Agregar un tamaño',
    remove: 'Quitar la tarifa {{number}}',
  },
  pace: {
    title: 'Sugerencias',
    hint: 'El editor sugiere cuadrilla, horas y camión según el volumen. El vendedor puede cambiarlos.',
    smallestCrew: { label: 'Cuadrilla mínima', hint: 'Por poco que haya que mover.' },
    cuFtPerMover: {
      label: 'Volumen por persona',
      hint: 'Se suma una persona por cada carga de este tamaño.',
    },
    cuFtPerMoverHour: { label: 'Ritmo por persona y hora', hint: 'Incluye carga y descarga.' },
    travelHours: { label: 'Tiempo de traslado', hint: 'Se suma a cada mudanza.' },
    truckFillPct: {
      label: 'Espacio útil del camión',
      hint: 'Ninguna carga se acomoda a la perfección.',
    },
    example: 'Una casa de {{volume}} llevaría {{crew}} por {{hours}}.',
  },
  cubeSheet: {
    title: 'Cubicaje',
    caption: 'Artículos y su volumen, por cuarto',
    addRoom: 'Agregar cuarto',
    editRoom: 'Editar cuarto',
    roomName: 'Nombre del cuarto',
    everyRoom: 'Ofrecer en todos los cuartos',
    everyRoomHint: 'Para un grupo que no es un lugar, como las cajas.',
    toTop: 'Ponerlo al principio',
    toTopHint: 'Los vendedores ven de entrada los primeros artículos de cada cuarto.',
    removeTitle: '¿Quitar {{name}} de la tabla de cubicaje?',
    removeMessage: 'Los estimados que ya existen no cambian.',
  },
};
