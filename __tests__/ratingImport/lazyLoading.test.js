import { createApp, formatSheet, previewText } from './support/importHarness';

function mockRecordLoad(moduleName) {
  global.loadedParserNames = [...(global.loadedParserNames ?? []), moduleName];
  return jest.requireActual(moduleName);
}

jest.mock('entities/decode', () => mockRecordLoad('entities/decode'));
jest.mock('papaparse', () => mockRecordLoad('papaparse'));
jest.mock('saxen', () => mockRecordLoad('saxen'));

it('evaluates no parser until a file is picked', async () => {
  const app = await createApp();
  expect(global.loadedParserNames).toBeUndefined();

  await previewText(app, formatSheet('Hallway,8'));
  expect(global.loadedParserNames).toHaveLength(3);
});
