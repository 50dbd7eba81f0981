import { useNavigation } from '@react-navigation/native';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { getNameError } from '../../lib/limits';
import { saveRankingAsList } from '../../store/rankings/thunks';
import { formatCount, formatInteger } from '../../utils/format';

const TOP_COUNTS = [10, 25, 50, 100];

/** Returns a function that copies the first of the album `rows` to a numbered list. */
export function useSaveAsList(rows, defaultName) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { requestText, showMenu } = useOverlay();

  async function saveList(albumCount) {
    const name = await requestText({
      title: `Save ${formatCount(albumCount, 'album')} as a list`,
      label: 'Name',
      hint: 'The list keeps this order when scores change.',
      initialValue: defaultName,
      confirmLabel: 'Save',
      getError: getNameError,
    });
    if (typeof name !== 'string') {
      return;
    }
    const { isSuccess, result: albumListId } = await runAction(
      saveRankingAsList({ name, rows: rows.slice(0, albumCount) }),
    );
    if (isSuccess) {
      navigation.navigate('AlbumList', { albumListId });
    }
  }

  const options = [
    ...TOP_COUNTS.filter(count => count < rows.length),
    rows.length,
  ].map(count => ({
    label: `${count < rows.length ? 'Top' : 'All'} ${formatInteger(count)}`,
    onPress: () => saveList(count),
  }));
  return () =>
    options.length === 1
      ? saveList(rows.length)
      : showMenu({ title: 'Save as list', options });
}
