// Rewrites the data of the Licences screen. Run it after changing `dependencies`.
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const OUTPUT_PATH = 'src/screens/licenses/licenses.json';
const FONT_LICENSE_PATH = 'assets/fonts/OFL.txt';
const COPYRIGHT_PATTERN = /^[\s>*]*(Copyright (?:\(c\)|©|\d).*)$/im;

// For each licence, a copy whose terms name no copyright holder.
const TEXT_PATHS_BY_LICENSE_ID = {
  'Apache-2.0': 'node_modules/react-native-track-player/LICENSE',
  'BSD-2-Clause': 'node_modules/entities/LICENSE',
  'BSD-3-Clause': 'node_modules/qs/LICENSE.md',
  ISC: 'node_modules/d3-scale/LICENSE',
  MIT: 'node_modules/react/LICENSE',
  'OFL-1.1': FONT_LICENSE_PATH,
};

// These packages publish no licence file, so a source header gives the copyright.
const NOTICE_PATHS_BY_PACKAGE = {
  firebase: 'app/dist/index.cjs.js',
  'react-native-mmkv': 'MMKV/Core/MMKV.h',
};

const resolvePath = relativePath => path.join(__dirname, '..', relativePath);

const readFile = relativePath =>
  fs.readFileSync(resolvePath(relativePath), 'utf8');

const readCopyright = noticePath =>
  readFile(noticePath)
    .match(COPYRIGHT_PATTERN)?.[1]
    .replace(/\s*(<.*>|\(http.*\))/g, '')
    .trim() ?? null;

function readPackage(name) {
  const directory = `node_modules/${name}`;
  const noticePath =
    NOTICE_PATHS_BY_PACKAGE[name] ??
    fs
      .readdirSync(resolvePath(directory))
      .find(fileName => /^licen[cs]e/i.test(fileName));
  if (noticePath === undefined) {
    throw new Error(`NOTICE_PATHS_BY_PACKAGE has no entry for ${name}`);
  }
  const { license } = JSON.parse(readFile(`${directory}/package.json`));
  return {
    name,
    licenseIds: license.replace(/[()]/g, '').split(' AND '),
    copyright: readCopyright(`${directory}/${noticePath}`),
  };
}

/** Returns the paragraphs after the copyright line, each on one line. */
function readParagraphs(licenseId) {
  if (!(licenseId in TEXT_PATHS_BY_LICENSE_ID)) {
    throw new Error(`TEXT_PATHS_BY_LICENSE_ID has no entry for ${licenseId}`);
  }
  const paragraphs = readFile(TEXT_PATHS_BY_LICENSE_ID[licenseId])
    .replace(/^-+$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '));
  return paragraphs.slice(
    paragraphs.findIndex(paragraph => COPYRIGHT_PATTERN.test(paragraph)) + 1,
  );
}

function listLicenses() {
  const packages = [
    {
      name: 'Hanken Grotesk',
      licenseIds: ['OFL-1.1'],
      copyright: readCopyright(FONT_LICENSE_PATH),
    },
    ...Object.keys(dependencies).map(readPackage),
  ];
  const licenseIds = new Set(packages.flatMap(entry => entry.licenseIds));
  return {
    packages,
    paragraphsByLicenseId: Object.fromEntries(
      Array.from(licenseIds, id => [id, readParagraphs(id)]),
    ),
  };
}

async function writeLicenses() {
  const json = await require('prettier').format(
    JSON.stringify(listLicenses(), null, 2),
    { parser: 'json' },
  );
  fs.writeFileSync(resolvePath(OUTPUT_PATH), json);
}

if (require.main === module) {
  writeLicenses();
}

module.exports = { listLicenses };
