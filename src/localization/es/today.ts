import type { Translation } from '../Translation';

export const today: Translation['today'] = {
  toCome: 'Por iniciar',
  underWay: 'En curso',
  done: 'Listos',
  ofTotal: 'de {{total}}',
  jobs: 'Trabajos de hoy',
  seeJobs: 'Ver todos',
  lateTag: 'Atrasado',
  needsYou: 'Por atender',
  allWell: { title: 'Nada por atender', message: 'Lo que surja aparecerá aquí automáticamente.' },
  concerns: {
    review: 'Por revisar',
    late: 'Llegadas atrasadas',
    conflict: 'Conflictos',
    dayOff: 'Asignados en su día libre',
    unassigned: 'Sin asignar, próximos 3 días',
    undelivered: 'Recogidos, sin entregar',
    unanswered: 'Estimados sin respuesta',
  },
  fixes: {
    review: 'Revisar',
    conflict: 'Reasignar',
    dayOff: 'Reasignar',
    unassigned: 'Asignar',
    undelivered: 'Marcar entregado',
  },
  fixJob: '{{fix}}: trabajo #{{number}}',
  dueBy: 'Hora límite: {{time}}',
  sentAndMoving: 'Enviado: {{sent}} · Mudanza: {{moving}}',
  showMore: 'Ver {{count}} más',
};
