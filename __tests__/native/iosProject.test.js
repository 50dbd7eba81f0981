import path from 'node:path';
import { PNG } from 'pngjs';
import xcode from 'xcode';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  ROOT_DIRECTORY,
  listProjectFiles,
  parsePlistFile,
  readProjectFile,
} from './support/projectFiles';

const FONT_FILES = listProjectFiles('assets/fonts', /\.ttf$/);
const ASSET_CATALOG = 'ios/Verso/Images.xcassets';

const { objects } = xcode
  .project(path.join(ROOT_DIRECTORY, 'ios/Verso.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;
const infoPlist = parsePlistFile('ios/Verso/Info.plist');

// A section also holds a comment string for each object.
const getObjects = section =>
  Object.values(objects[section]).filter(value => typeof value === 'object');

function getBuildPhasePaths(section) {
  return getObjects(section)[0]
    .files.map(({ value }) => {
      const { fileRef } = objects.PBXBuildFile[value];
      const group = getObjects('PBXGroup').find(({ children }) =>
        children.some(child => child.value === fileRef),
      );
      return path.posix
        .join('ios', group.path ?? '', objects.PBXFileReference[fileRef].path)
        .replaceAll('"', '');
    })
    .sort();
}

it('compiles every source file', () => {
  expect(getBuildPhasePaths('PBXSourcesBuildPhase')).toEqual(
    listProjectFiles('ios/Verso', /\.(swift|m)$/),
  );
});

it('bundles the fonts, the asset catalog and the privacy manifest', () => {
  expect(getBuildPhasePaths('PBXResourcesBuildPhase')).toEqual([
    ...FONT_FILES,
    ASSET_CATALOG,
    'ios/Verso/PrivacyInfo.xcprivacy',
  ]);
  expect(infoPlist.UIAppFonts).toEqual(
    FONT_FILES.map(file => path.basename(file)),
  );
});

it('sets the bundle id and the package version in both configurations', () => {
  const targetSettings = getObjects('XCBuildConfiguration')
    .map(configuration => configuration.buildSettings)
    .filter(settings => settings.INFOPLIST_FILE);
  const expectedSettings = {
    PRODUCT_BUNDLE_IDENTIFIER: 'app.verso.player',
    MARKETING_VERSION: version,
  };

  expect(targetSettings).toMatchObject([expectedSettings, expectedSettings]);
});

it('starts the registered component from the scene delegate', () => {
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.')[1];

  expect(readProjectFile(`ios/Verso/${className}.swift`)).toContain(
    `withModuleName: "${appName}"`,
  );
});

it.each([
  { assetName: 'AppIcon.appiconset', expectedAlpha: false },
  {
    assetName: `${infoPlist.UILaunchScreen.UIImageName}.imageset`,
    expectedAlpha: true,
  },
])('$assetName holds grey images', ({ assetName, expectedAlpha }) => {
  const directory = `${ASSET_CATALOG}/${assetName}`;
  const { images } = JSON.parse(readProjectFile(`${directory}/Contents.json`));

  expect(images).not.toHaveLength(0);
  for (const { filename } of images) {
    const { alpha, data } = PNG.sync.read(
      readProjectFile(`${directory}/${filename}`, null),
    );
    const isGrey = data.every(
      (value, index) => index % 4 > 1 || value === data[index + 1],
    );
    expect({ alpha, isGrey }).toEqual({ alpha: expectedAlpha, isGrey: true });
  }
});
