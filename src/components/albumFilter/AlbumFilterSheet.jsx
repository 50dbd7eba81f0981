import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  getActiveFields,
  NO_ALBUM_FILTER,
} from '../../lib/albumFilter/criteria';
import { selectFilterOptions } from '../../store/library/filterSelectors';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { sizes } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { ActionBar } from '../nav/ActionBar';
import { Sheet } from '../overlay/Sheet';
import { Button } from '../ui/Button';
import { Deferred } from '../ui/Deferred';
import {
  FlagSection,
  GenreSection,
  LengthSection,
  ScoreSection,
  YearSection,
} from './FilterSections';

export function AlbumFilterSheet({
  initialFilter,
  noun,
  selectCount,
  onChange,
  onClose,
}) {
  const [filter, setFilter] = useState(initialFilter);
  const { genres, years } = useSelector(selectFilterOptions);
  const isLocked = useSelector(selectIsLocked);
  const matchCount = useSelector(state => selectCount(state, filter));

  function changeFields(changes) {
    const newFilter = { ...filter, ...changes };
    setFilter(newFilter);
    onChange(newFilter);
  }

  const sectionProps = { filter, onChange: changeFields };
  return (
    <Sheet title="Filter" isFullHeight>
      <View style={styles.body}>
        <BottomSheetScrollView contentContainerStyle={styles.sections}>
          {genres.length > 0 && (
            <GenreSection genres={genres} {...sectionProps} />
          )}
          <Deferred>
            {years.length > 0 && (
              <YearSection years={years} {...sectionProps} />
            )}
            <LengthSection {...sectionProps} />
            <FlagSection {...sectionProps} />
            {!isLocked && <ScoreSection {...sectionProps} />}
          </Deferred>
        </BottomSheetScrollView>
        <ActionBar>
          <View style={styles.buttons}>
            <Button
              label="Clear"
              disabled={getActiveFields(filter, isLocked).length === 0}
              onPress={() => changeFields(NO_ALBUM_FILTER)}
              style={styles.clearButton}
            />
            <Button
              variant="primary"
              aria-live="polite"
              label={
                matchCount > 0
                  ? `Show ${formatCount(matchCount, noun)}`
                  : `No ${noun}s match`
              }
              onPress={() => onClose()}
              style={styles.showButton}
            />
          </View>
        </ActionBar>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The rows of chips scroll through the sheet's gutter.
  body: { flex: 1, marginHorizontal: -sizes.gutter },
  sections: { gap: 14, paddingHorizontal: sizes.gutter, paddingVertical: 6 },
  buttons: { flexDirection: 'row', gap: 8 },
  clearButton: { minWidth: 92 },
  showButton: { flex: 1 },
});
