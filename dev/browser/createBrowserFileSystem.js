import { createFakeFileSystem } from '../fakeFileSystem';

const DOWNLOAD_URL_LIFETIME_MS = 60000;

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
    ? { name: file.name, byteCount: file.size, readText: () => file.text() }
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
