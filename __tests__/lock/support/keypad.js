import { pressButton } from '../../support/renderApp';

export async function enterPin(pin, submitLabel = 'Unlock') {
  for (const name of [...pin, submitLabel]) {
    await pressButton(name);
  }
}
