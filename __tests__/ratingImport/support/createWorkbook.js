import { strToU8, zipSync } from 'fflate';
import { mapValues } from '../../../src/utils/collections';
import { DAY_MS } from '../../support/createTestStore';

const SCHEMA_URL =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const UNIX_EPOCH_SERIAL = 25569;

const joinItems = (items, formatItem) => items.map(formatItem).join('');

function formatCell(value, reference) {
  if (value instanceof Date) {
    return `<c r="${reference}" s="1"><v>${value / DAY_MS + UNIX_EPOCH_SERIAL}</v></c>`;
  }
  return typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function formatRow(values, rowIndex) {
  const cells = joinItems(values, (value, index) =>
    formatCell(value, 'ABCDEFGH'[index] + (rowIndex + 1)),
  );
  return `<row r="${rowIndex + 1}">${cells}</row>`;
}

/** Returns the bytes of an .xlsx file. `rowsByName` maps each sheet's name to its rows. */
export function createWorkbook(rowsByName) {
  const names = Object.keys(rowsByName);
  const sheets = joinItems(
    names,
    (name, id) => `<sheet name="${name}" sheetId="${id + 1}" r:id="r${id}"/>`,
  );
  const relationships = joinItems(
    names,
    (_name, id) =>
      `<Relationship Id="r${id}" Type="${SCHEMA_URL}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const textsByPath = {
    'xl/workbook.xml': `<workbook xmlns:r="${SCHEMA_URL}"><sheets>${sheets}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships}<Relationship Id="styles" Type="${SCHEMA_URL}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  names.forEach((name, id) => {
    textsByPath[`xl/worksheets/sheet${id}.xml`] =
      `<worksheet><sheetData>${joinItems(rowsByName[name], formatRow)}</sheetData></worksheet>`;
  });
  return zipSync(mapValues(textsByPath, text => strToU8(text)));
}
