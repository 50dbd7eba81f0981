// Rewrites the list on the Licences screen. Run it after changing `dependencies`.
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const OUTPUT_PATH = path.join(
  __dirname,
  '../src/screens/licenses/packages.json',
);
const COPYRIGHT_PATTERN = /^[\s>]*(Copyright (?:\(c\)|©|\d).*)$/im;

function readLicense(name) {
  const directory = path.join(__dirname, '../node_modules', name);
  const readFile = fileName =>
    fs.readFileSync(path.join(directory, fileName), 'utf8');
  const licenseFileName = fs
    .readdirSync(directory)
    .find(fileName => /^licen[cs]e/i.test(fileName));
  const copyright =
    licenseFileName && readFile(licenseFileName).match(COPYRIGHT_PATTERN)?.[1];
  return {
    name,
    license: JSON.parse(readFile('package.json')).license,
    copyright: copyright?.replace(/\s*(<.*>|\(http.*\))/g, '').trim() ?? null,
  };
}

const listLicenses = () => Object.keys(dependencies).map(readLicense);

if (require.main === module) {
  fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(listLicenses(), null, 2)}\n`);
}

module.exports = { listLicenses };
