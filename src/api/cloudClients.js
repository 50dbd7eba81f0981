import { createAccountClient } from './accountClient';
import { createAuthSession } from './authSession';
import { createBackupClient } from './backupClient';

/**
 * Returns `{ accountClient, backupClient }`, which share one sign-in session,
 * so create them once per launch. Their calls reject with a CloudError.
 */
export function createCloudClients({ cloud, fileSystem }) {
  const session = createAuthSession(cloud);
  return {
    accountClient: createAccountClient({ cloud, session }),
    backupClient: createBackupClient({ cloud, fileSystem, session }),
  };
}
