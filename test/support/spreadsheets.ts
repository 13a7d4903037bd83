import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

const OFFICE = 'http://schemas.openxmlformats.org';
const escaped = (text) => text.replace(/[<&]/g, (mark) => `&#${mark.charCodeAt(0)};`);

function cellXml(value, column, row) {
  const at = `r="${String.fromCharCode(65 + column)}${row}"`;
  if (value === null) return '';
  if (typeof value === 'number') return `<c ${at}><v>${value}</v></c>`;
  return `<c ${at} t="inlineStr"><is><t>${escaped(value)}</t></is></c>`;
}

const rowXml = (cells, at) =>
  cells.length === 0
    ? ''
    : `<row r="${at + 1}">${cells.map((value, column) => cellXml(value, column, at + 1)).join('')}</row>`;

/** An xlsx file from `{sheetName: rows}`. Omits empty cells and rows. `null` rows make a chart sheet. */
export function workbook(sheets, { hiddenSheets = [] } = {}) {
  const each = (xml) => Object.keys(sheets).map(xml).join('');
  const getSheetType = (name) => (sheets[name] ? 'worksheet' : 'chartsheet');
  const getState = (name) => (hiddenSheets.includes(name) ? 'hidden' : 'visible');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns="${OFFICE}/spreadsheetml/2006/main" xmlns:r="${OFFICE}/officeDocument/2006/relationships"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" state="${getState(name)}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${OFFICE}/package/2006/relationships">${each((name, n) => `<Relationship Id="rId${n}" Type="${OFFICE}/officeDocument/2006/relationships/${getSheetType(name)}" Target="${getSheetType(name)}s/sheet${n}.xml"/>`)}</Relationships>`,
  };
  Object.values(sheets).forEach((rows, n) => {
    if (!rows) return;
    parts[`xl/worksheets/sheet${n}.xml`] =
      `<worksheet xmlns="${OFFICE}/spreadsheetml/2006/main"><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}

export const csvRows = (bytes) =>
  Papa.parse(Buffer.from(bytes).toString(), { header: true, delimiter: ',', skipEmptyLines: true })
    .data;
