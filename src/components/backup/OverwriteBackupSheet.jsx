import { formatDateTime } from '../../utils/format';
import { Sheet } from '../overlay/Sheet';
import { SheetActions } from '../overlay/SheetButtons';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { CountComparison } from './CountComparison';

/** Closes with 'overwrite' or, for a backup unknown to this install, 'restore'. */
export function OverwriteBackupSheet({ info, counts, isKnown, onClose }) {
  const subject = `The backup from ${formatDateTime(info.createdAt)}`;
  return (
    <Sheet
      title={isKnown ? 'Replace a fuller backup?' : 'You already have a backup'}
    >
      <Text color="textSecondary">
        {isKnown
          ? `${subject} holds more ratings or notes than this device. Backing up now replaces it.`
          : `${subject} wasn’t made from the data now on this device. On a new phone, restore it first: backing up now replaces it.`}
      </Text>
      <CountComparison
        columns={[
          { label: 'This device', counts },
          { label: 'Backup', counts: info },
        ]}
      />
      <SheetActions>
        {!isKnown && (
          <Button
            variant="primary"
            label="Restore it first"
            onPress={() => onClose('restore')}
          />
        )}
        <Button label="Replace backup" onPress={() => onClose('overwrite')} />
        <Button label="Cancel" onPress={() => onClose()} />
      </SheetActions>
    </Sheet>
  );
}
