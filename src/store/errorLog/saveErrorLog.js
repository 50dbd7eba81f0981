import dayjs from 'dayjs';
import { formatErrorLog } from '../../lib/errorLog/formatErrorLog';
import { FILE_SAVE_MESSAGE, rethrowWithMessage } from '../../lib/errors';
import { runInSlices } from '../../utils/tasks';
import { getErrorLog } from './errorLog';

/** Saves the log under the line `heading`. Resolves to false when the user cancels. */
export const saveErrorLog =
  heading =>
  async (
    _dispatch,
    getState,
    { clock, fileSystem, hydration, keyValueStorage },
  ) => {
    await hydration;
    const entryTexts = await runInSlices(
      formatErrorLog(getErrorLog(keyValueStorage), getState().tables),
    );
    return fileSystem
      .saveFile({
        name: `verso-error-log-${dayjs(clock.getTime()).format('YYYY-MM-DD')}.txt`,
        mimeType: 'text/plain',
        chunks: [`${heading}\nErrors: ${entryTexts.length}\n`, ...entryTexts],
      })
      .catch(rethrowWithMessage(FILE_SAVE_MESSAGE));
  };
