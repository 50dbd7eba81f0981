import { READ_BLOCK_BYTE_COUNT } from '../../src/lib/limits';
import { createFakeFileSystem } from '../fakeFileSystem';

const DOWNLOAD_URL_LIFETIME_MS = 60000;

async function readBlocks(file, onBlock) {
  for (let offset = 0; offset < file.size; offset += READ_BLOCK_BYTE_COUNT) {
    const block = file.slice(offset, offset + READ_BLOCK_BYTE_COUNT);
    await onBlock(new Uint8Array(await block.arrayBuffer()));
  }
}

async function pickFile() {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const [file] = input.files;
  return file
    ? {
        name: file.name,
        byteCount: file.size,
        readBlocks: onBlock => readBlocks(file, onBlock),
      }
    : null;
}

async function saveFile({ name, mimeType, chunks }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  return true;
}

/** Picks with a file input and saves as a download. */
export function createBrowserFileSystem(privateFiles) {
  return { ...createFakeFileSystem(privateFiles), pickFile, saveFile };
}
