import type { Translation } from '../Translation';

export const exporting: Translation['exporting'] = {
  csv: 'Exportar a CSV',
  csvOf: 'Exportar {{name}} a CSV',
  title: 'Exportar datos',
  caption: 'Descargue todo',
  archive: {
    title: 'Todo en un archivo zip',
    message:
      'Todos los clientes, estimados y trabajos completos, con fotos, firmas, PDF firmados, ajustes y el registro. Nunca incluye las imágenes de las identificaciones.',
    download: 'Descargar todo',
  },
  lists: {
    title: 'Listas para hoja de cálculo',
    message:
      'Se abren en Excel, Numbers y Hojas de cálculo de Google. Los clientes se pueden volver a importar tal cual.',
  },
};
