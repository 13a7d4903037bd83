export const exporting = {
  csv: 'Export to CSV',
  csvOf: 'Export {{name}} to CSV',
  title: 'Your data',
  caption: 'Download everything',
  archive: {
    title: 'Everything, in one zip',
    message:
      'Every customer, estimate and job in full, with photos, signatures, signed PDFs, settings and the log. Images of customers’ IDs are never included.',
    download: 'Download everything',
  },
  lists: {
    title: 'Lists for a spreadsheet',
    message:
      'These open in Excel, Numbers and Google Sheets. Customers can be imported again as they are.',
  },
} as const;
