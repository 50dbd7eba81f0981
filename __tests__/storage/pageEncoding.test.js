import fc from 'fast-check';
import { ROW_FACTORIES, TABLE_NAMES } from '../../src/lib/tables/schema';
import { PAGE_SIZE } from '../../src/lib/tables/table';
import { decodePage, encodePage } from '../../src/storage/pageEncoding';

const PAGE_INDEX = 3;

const valueArbitrary = fc.oneof(
  fc.constantFrom(null, false, true, 0, 1, ''),
  fc.integer(),
  fc.string({ unit: 'binary' }),
  fc.array(fc.nat()),
);

const createPage = (tableName, rowFields) =>
  rowFields.map(
    (fields, rowIndex) =>
      fields && {
        ...ROW_FACTORIES[tableName](),
        ...fields,
        id: PAGE_INDEX * PAGE_SIZE + rowIndex,
      },
  );

it.each(TABLE_NAMES)('decodes any page of %s to the rows it encoded', name => {
  const fieldsArbitrary = fc.dictionary(
    fc.constantFrom(...Object.keys(ROW_FACTORIES[name]())),
    valueArbitrary,
    { maxKeys: 3 },
  );
  fc.assert(
    fc.property(fc.array(fc.option(fieldsArbitrary)), rowFields => {
      const page = createPage(name, rowFields);
      const json = encodePage(name, page);

      expect(decodePage(name, PAGE_INDEX, JSON.parse(json))).toEqual(page);
    }),
    { seed: 1, numRuns: 40 },
  );
});

const STORED_PAGE = {
  id: [192, null, 194],
  trackId: [7, 8],
  completed: [true, false],
};

it('omits deleted rows and columns that hold only the default', () => {
  const page = createPage('playEvents', [
    { trackId: 7, completed: true },
    null,
    { trackId: 8 },
  ]);

  expect(JSON.parse(encodePage('playEvents', page))).toEqual(STORED_PAGE);
});

it.each([
  ['no ids', { id: undefined }],
  ['the ids of another page', { id: [0, null, 2] }],
  ['a short column', { trackId: [8] }],
  ['a column that is not an array', { trackId: 'ab' }],
  ['an unknown column', { volume: [1, 2] }],
])('reports a page with %s as corrupt', (_name, changes) => {
  expect(() =>
    decodePage('playEvents', PAGE_INDEX, { ...STORED_PAGE, ...changes }),
  ).toThrow(expect.objectContaining({ code: 'corrupt' }));
});
