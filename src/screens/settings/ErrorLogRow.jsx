import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { saveErrorLog } from '../../store/errorLog/saveErrorLog';

const TITLE = 'Save error log';
const DETAIL = 'For reporting a problem. It holds no notes or titles.';

export function ErrorLogRow() {
  const runAction = useRunAction();
  const { showToast } = useOverlay();

  async function handlePress() {
    const { result: isSaved } = await runAction(
      saveErrorLog(`Verso ${version} on ${Platform.OS} ${Platform.Version}`),
    );
    if (isSaved) {
      showToast('Error log saved');
    }
  }

  return (
    <ListRow
      aria-label={TITLE}
      accessibilityHint={DETAIL}
      title={TITLE}
      detail={DETAIL}
      trailing={<Icon name="upload" size={18} color="textSecondary" />}
      onPress={handlePress}
    />
  );
}
