/** An expected failure whose `message` is shown to the user as it is. */
export class UserError extends Error {
  name = 'UserError';
}

export const FILE_READ_MESSAGE =
  'This file can’t be read. Check that it is on this phone and that storage isn’t full.';

export const FILE_SAVE_MESSAGE =
  'The file couldn’t be saved. Free some space or choose another folder.';

/** Returns a rejection handler that rethrows its error as a UserError. */
export const rethrowWithMessage = message => cause => {
  throw new UserError(message, { cause });
};

/** The text to show for `error`. Any error but a UserError is a defect, and is logged. */
export function getUserMessage(error) {
  if (error instanceof UserError) {
    return error.message;
  }
  console.error(error);
  return 'Something went wrong. Please try again.';
}
