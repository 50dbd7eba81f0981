/** An expected failure whose `message` is shown to the user as it is. */
export class UserError extends Error {
  name = 'UserError';
}
