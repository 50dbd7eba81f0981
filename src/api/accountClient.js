import * as v from 'valibot';
import { callCloudFunction } from './callCloudFunction';

export function createAccountClient({ cloud, session }) {
  const signIn = ({ email, password }) =>
    session.signIn(({ sdk, auth }) =>
      sdk.signInWithEmailAndPassword(auth, email.trim(), password),
    );

  return {
    // These are synchronous, and none loads Firebase or uses the network.
    getAccount: session.getAccount,
    requireAccount: session.requireAccount,
    signOut: session.signOut,

    /** Creates the account, signs in and resolves to `{ uid, email }`. */
    createAccount: ({ email, password }) =>
      session.signIn(({ sdk, auth }) =>
        sdk.createUserWithEmailAndPassword(auth, email.trim(), password),
      ),

    /** Resolves to `{ uid, email }`. */
    signIn,

    /** Also resolves for an unknown `email`, so as not to reveal accounts. */
    sendPasswordReset: email =>
      session.runWithAuth(async ({ sdk, auth }) => {
        try {
          await sdk.sendPasswordResetEmail(auth, email.trim());
        } catch (error) {
          if (error.code !== 'auth/user-not-found') {
            throw error;
          }
        }
      }),

    /** Deletes the account with all its backups, then signs out. */
    async deleteAccount(password) {
      const { uid, email } = session.requireAccount();
      // The server requires a recent sign-in.
      await signIn({ email, password });
      session.requireAccount(uid);
      await session.runWithUser(({ user, signal }) =>
        callCloudFunction({
          url: `${cloud.functionsUrl}/deleteAccount`,
          user,
          body: {},
          resultSchema: v.object({}),
          signal,
        }),
      );
      session.signOut();
    },
  };
}
