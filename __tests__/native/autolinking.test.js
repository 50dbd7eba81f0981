import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { ROOT_DIRECTORY, parseXmlFile } from './support/projectFiles';

const NATIVE_LIBRARIES = Object.keys(dependencies).filter(name =>
  fs.existsSync(path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src')),
);

function readPermissions(androidDirectory) {
  return parseXmlFile(`${androidDirectory}/src/main/AndroidManifest.xml`)
    .children.filter(child => child.name === 'uses-permission')
    .map(({ attributes }) => [
      attributes['android:name'].replace('android.permission.', ''),
      attributes['tools:node'] !== 'remove',
    ]);
}

it('links every native library on both platforms', () => {
  const config = JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      { cwd: ROOT_DIRECTORY },
    ),
  );
  const linkedNames = Object.values(config.dependencies)
    .filter(
      ({ platforms }) =>
        platforms.android?.packageInstance && platforms.ios?.podspecPath,
    )
    .map(library => library.name);

  expect(linkedNames).toEqual(
    expect.arrayContaining([
      'react-native-share',
      'react-native-track-player',
      'react-native-view-shot',
    ]),
  );
  expect(linkedNames).toEqual(NATIVE_LIBRARIES);
  expect(config.project.android.applicationId).toBe('app.verso.player');
});

it('keeps only the Android permissions in use after the manifest merge', () => {
  // The app's manifest comes last, so its removals override the libraries'.
  const isKeptByName = new Map([
    ...NATIVE_LIBRARIES.flatMap(name =>
      readPermissions(`node_modules/${name}/android`),
    ),
    ...readPermissions('android/app'),
  ]);

  expect(
    [...isKeptByName.keys()].filter(name => isKeptByName.get(name)).sort(),
  ).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_AUDIO',
    'WAKE_LOCK',
  ]);
});
