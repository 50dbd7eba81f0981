import { useSelector } from 'react-redux';
import { selectBackupOperation } from '../../store/backup/backupSlice';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { OperationStatus } from './OperationStatus';
import { useBackupActions } from './useBackupActions';

/**
 * A row that starts the operation `name` of `useBackupActions` and shows its status.
 * `children` are buttons for a failure.
 */
export function OperationRow({
  name,
  argument,
  title,
  detail,
  icon,
  children,
}) {
  const actions = useBackupActions();
  const runningName = useSelector(state => selectBackupOperation(state)?.name);
  return (
    <>
      <ListRow
        aria-label={title}
        accessibilityHint={detail}
        aria-busy={runningName === name}
        title={title}
        detail={detail}
        trailing={<Icon name={icon} size={18} color="textSecondary" />}
        onPress={() => actions[name](argument)}
      />
      <OperationStatus name={name}>{children}</OperationStatus>
    </>
  );
}
