import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../support/renderApp';

export async function enterPin(pin, submitLabel = 'Unlock') {
  for (const name of [...pin, submitLabel]) {
    await pressButton(name);
  }
  await waitFor(
    () =>
      expect(screen.queryAllByRole('button', { busy: true })).toHaveLength(0),
    { timeout: 10_000 },
  );
}
