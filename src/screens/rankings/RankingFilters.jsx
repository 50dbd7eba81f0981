import { useStore, useSelector } from 'react-redux';
import { AlbumFilterChip } from '../../components/albumFilter/AlbumFilterChip';
import { ArtistPickerSheet } from '../../components/library/ArtistPickerSheet';
import { Chip, ChipBar } from '../../components/ui/Chip';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { createDateOptions, TODAY } from '../../lib/rankings/dateOptions';
import { selectEarliestEventTime } from '../../store/history/selectors';
import { loadYears } from '../../store/history/thunks';
import { selectArtist } from '../../store/library/entitySelectors';
import { formatYears, YearPickerSheet } from './YearPickerSheet';

/** `asOf` is the ranking's date option. */
export function RankingFilters({
  entity,
  filters,
  asOf,
  selectCount,
  onFiltersChange,
  onAsOfChange,
}) {
  const store = useStore();
  const runAction = useRunAction();
  const { firstHeardYear } = filters;
  const todayStart = useCurrentTime('day');
  const { openSheet, showMenu } = useOverlay();
  const artist = useSelector(state => selectArtist(state, filters.artistId));

  async function pickFilter(field, Picker, pickerProps) {
    const value = await openSheet(Picker, pickerProps);
    if (value !== undefined) {
      onFiltersChange({ ...filters, [field]: value });
    }
  }

  async function pickFirstHeardYear() {
    const { isSuccess, result: years } = await runAction(loadYears(todayStart));
    if (isSuccess) {
      showMenu({
        title: 'First heard in',
        selectedValue: String(firstHeardYear),
        options: [null, ...years].map(year => ({
          label: String(year ?? 'Any year'),
          value: String(year),
          onPress: () => onFiltersChange({ ...filters, firstHeardYear: year }),
        })),
      });
    }
  }

  const pickDate = () =>
    showMenu({
      title: 'Rankings as of',
      selectedValue: asOf.label,
      options: createDateOptions(
        todayStart,
        selectEarliestEventTime(store.getState()),
      ).map(option => ({
        label: option.label,
        value: option.label,
        onPress: () => onAsOfChange(option),
      })),
    });

  return (
    <ChipBar>
      <AlbumFilterChip
        filter={filters}
        omittedField="years"
        noun={entity === 'album' ? 'album' : 'song'}
        selectCount={selectCount}
        onChange={onFiltersChange}
      />
      <Chip
        label={artist?.name ?? 'All artists'}
        accessibilityHint="Filters by artist"
        isSelected={artist !== null}
        onPress={() =>
          pickFilter('artistId', ArtistPickerSheet, {
            title: 'Artist',
            includesGuests: entity === 'track',
            selectedId: artist?.id ?? null,
          })
        }
      />
      <Chip
        label={formatYears(filters.years)}
        accessibilityHint="Filters by year or decade"
        isSelected={filters.years !== null}
        onPress={() =>
          pickFilter('years', YearPickerSheet, { selectedYears: filters.years })
        }
      />
      <Chip
        label={asOf.label}
        accessibilityHint="Shows the rankings as of an earlier date"
        isSelected={asOf !== TODAY}
        onPress={pickDate}
      />
      {entity === 'album' && (
        <Chip
          role="checkbox"
          aria-checked={filters.isFullyRated}
          label="Fully rated"
          isSelected={filters.isFullyRated}
          onPress={() =>
            onFiltersChange({ ...filters, isFullyRated: !filters.isFullyRated })
          }
        />
      )}
      <Chip
        label={
          firstHeardYear === null
            ? 'First heard'
            : `First heard in ${firstHeardYear}`
        }
        accessibilityHint="Filters by the year in which you first heard an album"
        isSelected={firstHeardYear !== null}
        onPress={pickFirstHeardYear}
      />
    </ChipBar>
  );
}
