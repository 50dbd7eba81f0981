import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useRequestUnlock } from '../../components/lock/useRequestUnlock';
import { ActionBar } from '../../components/nav/ActionBar';
import { MosaicThumbnail } from '../../components/playlists/Mosaic';
import { useEvaluationTime } from '../../components/playlists/useEvaluationTime';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { isValidRule } from '../../lib/playlists/smartRules';
import { LOCKED } from '../../store/lock/guards';
import { selectPlaylistSummary } from '../../store/playlists/selectors';
import { selectIsHydrated } from '../../store/storage/storageSlice';
import { sizes } from '../../theme/tokens';
import { formatCount, formatDuration } from '../../utils/format';

function MatchCount({ rules, order }) {
  const requestUnlock = useRequestUnlock();
  const time = useEvaluationTime();
  const isHydrated = useSelector(selectIsHydrated);
  const draft = useMemo(
    () => (rules.every(isValidRule) ? { type: 'smart', rules, order } : null),
    [order, rules],
  );
  const summary = useSelector(
    state => draft && selectPlaylistSummary(state, draft, time),
  );
  const mosaic = (
    <MosaicThumbnail
      albumIds={summary?.albumIds}
      icon={summary === LOCKED ? 'lock' : 'filter'}
      size={sizes.touchTarget}
    />
  );

  if (summary === LOCKED) {
    return (
      <ListRow
        leading={mosaic}
        title="Unlock to count matches"
        onPress={requestUnlock}
      />
    );
  }
  if (summary === null || !isHydrated) {
    return (
      <ListRow
        leading={mosaic}
        title={isHydrated ? 'Check your rules' : 'Counting…'}
      />
    );
  }
  return (
    <ListRow
      leading={mosaic}
      title={formatCount(summary.trackCount, 'track matches', 'tracks match')}
      detail={summary.trackCount > 0 && formatDuration(summary.durationSec)}
    />
  );
}

/** The live match count beside Save. It stays in view above the keyboard. */
export function SaveBar({ rules, order, isSaving, onSave }) {
  return (
    <ActionBar>
      <View style={styles.row}>
        <View collapsable={false} aria-live="polite" style={styles.count}>
          <MatchCount rules={rules} order={order} />
        </View>
        <Button
          variant="primary"
          label="Save"
          disabled={isSaving}
          onPress={() => onSave()}
          style={styles.button}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  count: { flex: 1, marginVertical: -8 },
  button: { minWidth: 92 },
});
