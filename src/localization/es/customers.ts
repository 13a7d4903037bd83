import type { Translation } from '../Translation';

export const customers: Translation['customers'] = {
  search: 'Nombre, teléfono o correo',
  newCustomer: 'Nuevo cliente',
  import: 'Importar',
  count_one: '{{count}} cliente',
  count_other: '{{count}} clientes',
  countAtLeast: '{{count}}+ clientes',
  jobCount_zero: 'Sin trabajos',
  jobCount_one: '{{count}} trabajo',
  jobCount_other: '{{count}} trabajos',
  empty: {
    title: 'Aún no hay clientes',
    message: 'Agregue su primer cliente o traiga la lista que ya tiene.',
  },
  noMatches: {
    title: 'Ningún cliente coincide',
    message: 'Revise cómo lo escribió o pruebe con parte del teléfono.',
  },
  invitation: {
    title: 'Elija un cliente',
    message: 'Aquí aparecen sus datos de contacto, estimados y trabajos.',
  },
  form: {
    editTitle: 'Editar cliente',
    name: 'Nombre',
    phone: 'Teléfono',
    email: 'Correo',
    emailHint: 'Aquí llegan los estimados y los documentos firmados.',
    notes: 'Notas',
    notStored: 'Este dispositivo no pudo guardar al cliente. Libere espacio y vuelva a guardar.',
  },
  duplicate: {
    title: 'Puede que ya sea cliente',
    phone: 'Mismo teléfono: {{phone}}',
    email: 'Mismo correo: {{email}}',
    name: 'Nombre parecido: {{phone}}',
    use: 'Usar',
    useNamed: 'Mejor usar a {{name}}',
  },
  picker: {
    label: 'Cliente',
    placeholder: 'Busque o agregue un cliente',
    addNamed: 'Agregar a “{{typed}}” como cliente nuevo',
  },
  contact: {
    call: 'Llamar a {{name}}',
    text: 'Enviar un texto a {{name}}',
    email: 'Enviar un correo a {{name}}',
    noApp: 'Ninguna app de este dispositivo puede hacerlo.',
  },
  detail: {
    since: 'Cliente desde el {{date}}',
    showMore: 'Ver más',
    noEmail: 'Sin correo',
    newEstimate: 'Nuevo estimado',
    estimates: 'Estimados',
    noEstimates: 'Este cliente aún no tiene estimados.',
    jobs: 'Trabajos',
    noJobs: 'El trabajo aparece aquí cuando se acepta un estimado.',
  },
};
