export const ACCOUNT_KEY = 'account';

/** Returns `{ uid, email }`, or null when signed out. It loads no cloud client. */
export const readStoredAccount = cloud =>
  JSON.parse(cloud?.sessionStorage.getString(ACCOUNT_KEY) ?? 'null');
