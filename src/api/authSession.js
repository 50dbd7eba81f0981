import { convertAuthError } from './authErrors';
import { CloudError, CloudErrorCode, isSessionEndingError } from './CloudError';
import { createStoredUser } from './createStoredUser';
import { runWithTimeout } from './runWithTimeout';
import { ACCOUNT_KEY, readStoredAccount } from './storedAccount';

// Below Firebase Auth's own 30 s timeout, which it reports as a network failure.
export const REQUEST_TIMEOUT_MS = 25_000;

const createSignedOutError = () =>
  new CloudError(CloudErrorCode.SIGNED_OUT, 'the account is not signed in');

/**
 * Owns the Firebase Auth instance and the stored session.
 *
 * The record at ACCOUNT_KEY decides who is signed in. Reading Firebase's own
 * state would evaluate the SDK and wait for a network request.
 */
export function createAuthSession(cloud) {
  let firebase = null;
  let signOutCount = 0;

  const getAccount = () => readStoredAccount(cloud);

  function assertConfigured() {
    if (!cloud) {
      throw new CloudError(
        CloudErrorCode.NOT_CONFIGURED,
        'the cloud service is null',
      );
    }
  }

  /** Returns the account. Throws unless it exists and has `expectedUid`, if given. */
  function requireAccount(expectedUid) {
    assertConfigured();
    const account = getAccount();
    if (!account || (expectedUid && account.uid !== expectedUid)) {
      throw createSignedOutError();
    }
    return account;
  }

  function clearStoredSession() {
    const { sessionStorage } = cloud;
    sessionStorage.getAllKeys().forEach(key => sessionStorage.delete(key));
    // MMKV keeps deleted values in its file until it is trimmed.
    sessionStorage.trim();
  }

  /**
   * Firebase deletes its stored user when its start-up request fails with any JSON
   * error, such as a 503, and reports no cause. This restores the record, so that
   * only a rejected token ends the session.
   */
  async function preserveStoredUser(auth, storedEntries) {
    const initialSignOutCount = signOutCount;
    await auth.authStateReady();
    if (!auth.currentUser && signOutCount === initialSignOutCount) {
      storedEntries.forEach(entry => cloud.sessionStorage.set(...entry));
    }
  }

  function loadFirebase() {
    assertConfigured();
    if (!firebase) {
      if (!getAccount()) {
        clearStoredSession();
      }
      const { sessionStorage } = cloud;
      const storedEntries = sessionStorage
        .getAllKeys()
        .map(key => [key, sessionStorage.getString(key)]);
      const app = require('firebase/app').initializeApp(cloud.firebaseOptions);
      const auth = cloud.createAuth(app);
      const startup = preserveStoredUser(auth, storedEntries);
      firebase = { sdk: require('firebase/auth'), auth, startup };
    }
    return firebase;
  }

  /** Removes the stored session at once, without a network request. */
  function signOut() {
    signOutCount += 1;
    // Not awaited: Firebase queues this behind its start-up request. It can
    // fail only to delete keys that clearStoredSession deletes too.
    firebase?.auth.signOut().catch(() => {});
    if (cloud) {
      clearStoredSession();
    }
  }

  /** Runs `operation({ sdk, auth, signal })` until the request timeout or `cancelSignal`. */
  async function runWithAuth(operation, cancelSignal) {
    const { sdk, auth } = loadFirebase();
    try {
      return await runWithTimeout(
        { timeoutMs: REQUEST_TIMEOUT_MS, cancelSignal },
        ({ signal }) => operation({ sdk, auth, signal }),
      );
    } catch (error) {
      throw convertAuthError(error, sdk);
    }
  }

  /** Signs in with the user that `requestCredential({ sdk, auth })` returns. */
  function signIn(requestCredential) {
    const initialSignOutCount = signOutCount;

    return runWithAuth(async ({ sdk, auth, signal }) => {
      const { user } = await requestCredential({ sdk, auth });
      // Firebase cannot cancel a request, so it can succeed after a timeout or
      // a sign-out. Only a retry for the same user keeps that session.
      if (signal.aborted || signOutCount !== initialSignOutCount) {
        if (getAccount()?.uid !== user.uid) {
          signOut();
        }
        throw createSignedOutError();
      }
      const account = { uid: user.uid, email: user.email };
      cloud.sessionStorage.set(ACCOUNT_KEY, JSON.stringify(account));
      return account;
    });
  }

  /**
   * Runs `operation({ user, signal })` as the signed-in user, and signs
   * out when the server has ended the session.
   */
  async function runWithUser(operation, cancelSignal) {
    const { uid } = requireAccount();
    const initialSignOutCount = signOutCount;
    try {
      return await runWithAuth(async ({ auth, signal }) => {
        await firebase.startup;
        requireAccount(uid);
        const user =
          auth.currentUser?.uid === uid
            ? auth.currentUser
            : createStoredUser(cloud, uid);
        return operation({ user, signal });
      }, cancelSignal);
    } catch (error) {
      if (isSessionEndingError(error) && signOutCount === initialSignOutCount) {
        signOut();
      }
      throw error;
    }
  }

  return {
    getAccount,
    requireAccount,
    runWithAuth,
    runWithUser,
    signIn,
    signOut,
  };
}
