import fs from 'node:fs';
import path from 'node:path';
import { SaxesParser } from 'saxes';

export const ROOT_DIRECTORY = path.join(__dirname, '../../..');

export function readProjectFile(relativePath, encoding = 'utf8') {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, relativePath), encoding);
}

/** Returns the sorted project-relative paths below `directory`. */
export function listProjectFiles(directory, namePattern) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter(name => namePattern.test(name))
    .map(name => path.posix.join(directory, ...name.split(path.sep)))
    .sort();
}

/** Returns the root as `{ name, attributes, children, text }`. */
export function parseXmlFile(relativePath) {
  const openElements = [{ children: [] }];
  const parser = new SaxesParser({ fileName: relativePath });
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes: { ...attributes }, children: [] };
    openElements.at(-1).children.push(element);
    openElements.push(element);
  });
  parser.on('text', text => Object.assign(openElements.at(-1), { text }));
  parser.on('closetag', () => openElements.pop());
  parser.write(readProjectFile(relativePath)).close();
  return openElements[0].children[0];
}

function convertPlistElement({ name, children, text }) {
  if (name === 'dict') {
    return Object.fromEntries(
      children.flatMap((child, index) =>
        child.name === 'key'
          ? [[child.text, convertPlistElement(children[index + 1])]]
          : [],
      ),
    );
  }
  if (name === 'array') {
    return children.map(convertPlistElement);
  }
  return name === 'string' ? text : name === 'true';
}

export function parsePlistFile(relativePath) {
  return convertPlistElement(parseXmlFile(relativePath).children[0]);
}
