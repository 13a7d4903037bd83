import type { Translation } from '../Translation';

export const search: Translation['search'] = {
  title: 'Buscar',
  field: 'Nombre, teléfono, trabajo o etiqueta',
  groups: { customer: 'Clientes', job: 'Trabajos', estimate: 'Estimados' },
  more: { customer: 'Más clientes', job: 'Más trabajos', estimate: 'Más estimados' },
  start: {
    title: '¿Quién llama?',
    message:
      'Escriba parte de un nombre o teléfono, un número de trabajo como 1042 o el código de una etiqueta.',
  },
  none: {
    title: 'Sin resultados',
    message: 'Pruebe con menos letras o con los últimos cuatro dígitos del teléfono.',
  },
  keys: '↑ ↓ para moverse · Enter para abrir · Esc para cerrar',
};
