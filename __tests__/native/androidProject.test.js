import path from 'node:path';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  listProjectFiles,
  parseXmlFile,
  readProjectFile,
} from './support/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_FILE = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_FILES = listProjectFiles(`${MAIN_DIRECTORY}/res`, /\.xml$/);

const findInResources = pattern =>
  [MANIFEST_FILE, ...RESOURCE_FILES].flatMap(
    file => readProjectFile(file).match(pattern) ?? [],
  );

const readApplicationAttributes = () =>
  parseXmlFile(MANIFEST_FILE).children.find(
    child => child.name === 'application',
  ).attributes;

it('defines every resource that is referenced', () => {
  const definedNames = RESOURCE_FILES.flatMap(file => {
    const root = parseXmlFile(file);
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
      ? root.children.map(child => `@${child.name}/${child.attributes.name}`)
      : [`@${type}/${path.basename(file, '.xml')}`];
  });
  const referencedNames = findInResources(/@\w+\/\w+/g);

  expect(new Set(referencedNames)).toEqual(new Set(definedNames));
});

it('uses pure greys only', () => {
  const colors = findInResources(/#\w+/g);

  expect(colors).not.toHaveLength(0);
  expect(colors.filter(color => !/(\w\w)\1\1$/.test(color))).toEqual([]);
});

it('ships a copy of every font', () => {
  const readFonts = directory =>
    listProjectFiles(directory, /\.ttf$/).map(file => [
      path.basename(file),
      readProjectFile(file, 'base64'),
    ]);

  expect(readFonts(`${MAIN_DIRECTORY}/assets/fonts`)).toEqual(
    readFonts('assets/fonts'),
  );
});

it('gives a cloud backup the newest snapshot alone, and a transfer the MMKV files too', () => {
  const attributes = readApplicationAttributes();
  const parseRules = attributeName =>
    parseXmlFile(
      `${MAIN_DIRECTORY}/res/${attributes[attributeName].slice(1)}.xml`,
    );
  const createRules = (...paths) =>
    paths.map(directory => ({
      name: 'include',
      attributes: { domain: 'file', path: directory },
    }));
  const children = createRules('systemBackup');

  expect(attributes['android:allowBackup']).toBe('true');
  expect(parseRules('android:fullBackupContent')).toMatchObject({ children });
  expect(parseRules('android:dataExtractionRules').children).toMatchObject([
    { name: 'cloud-backup', children },
    { name: 'device-transfer', children: createRules('mmkv', 'systemBackup') },
  ]);
});

it('registers an existing backup agent without leaving Auto Backup', () => {
  const attributes = readApplicationAttributes();

  // Without this attribute, an agent selects key-value backup, which would save nothing.
  expect(attributes['android:fullBackupOnly']).toBe('true');
  const className = attributes['android:backupAgent'].slice(1);
  expect(
    readProjectFile(`${MAIN_DIRECTORY}/java/app/verso/player/${className}.kt`),
  ).toContain(`class ${className} `);
});

it('uses the registered component name and the package version', () => {
  expect(
    readProjectFile(`${MAIN_DIRECTORY}/java/app/verso/player/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
  expect(readProjectFile('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
});
