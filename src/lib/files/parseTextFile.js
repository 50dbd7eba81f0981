import { runInSlices } from '../../utils/tasks';
import { FILE_READ_MESSAGE, UserError } from '../errors';
import { assertFileSize } from '../limits';
import { createTextWindow } from './createTextWindow';
import { observeBlocks, readTextBlocks } from './readFile';

/**
 * Resolves to the result of the task `createTask(input)`, where `input` is a text
 * window over `file`. The task runs in time slices as the blocks arrive, and reading
 * stops as soon as it throws.
 */
export async function parseTextFile(file, createTask, onProgress) {
  assertFileSize(file.byteCount);
  const input = createTextWindow();
  const task = createTask(input);
  let step = { done: false };
  let receivedShare = 0;
  let isParsing = false;

  function* resumeTask() {
    while (!step.done && !input.needsText()) {
      step = task.next();
      yield receivedShare * input.getReadShare();
    }
  }

  async function parseReceivedText() {
    isParsing = true;
    await runInSlices(resumeTask(), onProgress);
    onProgress?.(receivedShare * input.getReadShare());
    isParsing = false;
  }

  const observedFile = observeBlocks(file, (_bytes, endOffset) => {
    // An Android document provider can report a `byteCount` of 0.
    assertFileSize(endOffset);
    receivedShare =
      file.byteCount > 0 ? Math.min(1, endOffset / file.byteCount) : 0;
  });
  await readTextBlocks(observedFile, text => {
    input.append(text);
    return parseReceivedText();
  }).catch(cause => {
    throw isParsing || cause instanceof UserError
      ? cause
      : new UserError(FILE_READ_MESSAGE, { cause });
  });
  input.close();
  await parseReceivedText();
  return step.value;
}
