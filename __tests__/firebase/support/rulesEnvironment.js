import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import devConfig from '../../../firebase.dev.json';
import productionConfig from '../../../firebase.json';

/** Loads the deployed rules of `product` into a project of its own. */
export function createRulesEnvironment(product) {
  const { host, port } = devConfig.emulators[product];
  const rules = fs.readFileSync(
    path.join(__dirname, '../../..', productionConfig[product].rules),
    'utf8',
  );
  return initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    [product]: { host, port, rules },
  });
}

export const OWNER_UID = 'owner-uid';

/** `[description, createContext(environment)]` rows for `describe.each`. */
export const CALLERS = [
  ['the owner', environment => environment.authenticatedContext(OWNER_UID)],
  [
    'another user',
    environment => environment.authenticatedContext('other-uid'),
  ],
  ['a signed-out caller', environment => environment.unauthenticatedContext()],
];
