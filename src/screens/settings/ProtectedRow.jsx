import { useState } from 'react';
import { useRequestUnlock } from '../../components/lock/useRequestUnlock';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';

/** A row that asks for the PIN if needed, and is disabled until `onUnlock` resolves. */
export function ProtectedRow({ title, detail, icon, onUnlock }) {
  const requestUnlock = useRequestUnlock();
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress() {
    if (await requestUnlock()) {
      setIsBusy(true);
      await onUnlock();
      setIsBusy(false);
    }
  }

  return (
    <ListRow
      aria-label={title}
      accessibilityHint={detail}
      disabled={isBusy}
      title={title}
      detail={detail}
      trailing={<Icon name={icon} size={18} color="textSecondary" />}
      onPress={handlePress}
    />
  );
}
