// Each section takes the `filter`, and calls `onChange` with the fields to replace.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatYearRange,
  getFlagLabel,
  LENGTH_RANGES,
} from '../../lib/albumFilter/criteria';
import { isShallowEqual } from '../../utils/collections';
import { Chip, ChipBar } from '../ui/Chip';
import { Deferred } from '../ui/Deferred';
import { Label } from '../ui/Text';

const FLAG_FIELDS = ['isNeverPlayed', 'isUnfinished', 'isManual'];
const SCORE_BOUNDS = [9, 8, 7, 6, 5, 4, 3, 2, 1];
const MAX_SINGLE_ROW_GENRE_COUNT = 4;
// No screen shows more chips of a row before it is scrolled.
const VISIBLE_CHIP_COUNT = 10;

/** A press calls `onChange` with `value`, or with null while `isSelected`. */
function ToggleChip({ value = true, isSelected, onChange, ...chipProps }) {
  return (
    <Chip
      {...chipProps}
      role="checkbox"
      aria-checked={isSelected}
      isSelected={isSelected}
      isFilled={isSelected}
      onPress={() => onChange(isSelected ? null : value)}
    />
  );
}

function FilterSection({ label, children }) {
  return (
    <View role="group" aria-label={label}>
      <Label role="heading">{label}</Label>
      {children}
    </View>
  );
}

function ChipRow({ chips }) {
  return (
    <View style={styles.row}>
      {chips.slice(0, VISIBLE_CHIP_COUNT)}
      <Deferred>{chips.slice(VISIBLE_CHIP_COUNT)}</Deferred>
    </View>
  );
}

export function GenreSection({ genres, filter, onChange }) {
  const rowCount = genres.length > MAX_SINGLE_ROW_GENRE_COUNT ? 2 : 1;
  const chips = genres.map(({ key, name }) => (
    <ToggleChip
      key={key}
      label={name}
      value={{ key, name }}
      isSelected={filter.genre?.key === key}
      onChange={genre => onChange({ genre })}
    />
  ));
  return (
    <FilterSection label="Genre">
      <ChipBar>
        <View>
          {Array.from({ length: rowCount }, (_row, rowIndex) => (
            <ChipRow
              key={rowIndex}
              chips={chips.filter(
                (_chip, index) => index % rowCount === rowIndex,
              )}
            />
          ))}
        </View>
      </ChipBar>
    </FilterSection>
  );
}

const getDecade = year => year - (year % 10);

/** A chosen decade limits the row of years to its own. */
export function YearSection({ years, filter, onChange }) {
  const [decade, setDecade] = useState(
    filter.years && getDecade(filter.years.first),
  );
  const shownDecade = filter.years && decade;
  const renderChip = (range, onRangeChange) => (
    <ToggleChip
      key={range.first}
      label={formatYearRange(range)}
      value={range}
      isSelected={filter.years !== null && isShallowEqual(filter.years, range)}
      onChange={onRangeChange}
    />
  );

  function selectDecade(range) {
    setDecade(range && range.first);
    onChange({ years: range });
  }

  function selectYear(range) {
    setDecade(shownDecade);
    onChange({ years: range });
  }

  return (
    <FilterSection label="Released">
      <ChipBar>
        {Array.from(new Set(years.map(getDecade)), first =>
          renderChip({ first, last: first + 9 }, selectDecade),
        )}
      </ChipBar>
      <ChipBar key={shownDecade}>
        <ChipRow
          chips={years
            .filter(
              year => shownDecade === null || getDecade(year) === shownDecade,
            )
            .map(year => renderChip({ first: year, last: year }, selectYear))}
        />
      </ChipBar>
    </FilterSection>
  );
}

export function LengthSection({ filter, onChange }) {
  return (
    <FilterSection label="Length">
      <ChipBar>
        {LENGTH_RANGES.map(range => (
          <ToggleChip
            key={range.label}
            label={range.label}
            value={range}
            isSelected={filter.lengthRange?.label === range.label}
            onChange={lengthRange => onChange({ lengthRange })}
          />
        ))}
      </ChipBar>
    </FilterSection>
  );
}

export function FlagSection({ filter, onChange }) {
  return (
    <FilterSection label="Show only">
      <ChipBar>
        {FLAG_FIELDS.map(field => (
          <ToggleChip
            key={field}
            label={getFlagLabel(field)}
            isSelected={filter[field] !== null}
            onChange={value => onChange({ [field]: value })}
          />
        ))}
      </ChipBar>
    </FilterSection>
  );
}

/** Setting `minimum` or `limit` clears the other if the range would be empty. */
export function ScoreSection({ filter, onChange }) {
  const { minimum = null, limit = null } = filter.scoreRange ?? {};
  const setRange = range =>
    onChange({
      hasNoScore: null,
      scoreRange: (range.minimum ?? range.limit) === null ? null : range,
    });
  return (
    <FilterSection label="Album score">
      <ChipBar>
        <ToggleChip
          label={getFlagLabel('hasNoScore')}
          isSelected={filter.hasNoScore !== null}
          onChange={hasNoScore => onChange({ hasNoScore, scoreRange: null })}
        />
        {SCORE_BOUNDS.map(bound => (
          <ToggleChip
            key={bound}
            label={`${bound}+`}
            value={bound}
            isSelected={minimum === bound}
            onChange={value =>
              setRange({ minimum: value, limit: limit > bound ? limit : null })
            }
          />
        ))}
      </ChipBar>
      <ChipBar>
        {SCORE_BOUNDS.map(bound => (
          <ToggleChip
            key={bound}
            label={`Under ${bound}`}
            value={bound}
            isSelected={limit === bound}
            onChange={value =>
              setRange({
                minimum: minimum < bound ? minimum : null,
                limit: value,
              })
            }
          />
        ))}
      </ChipBar>
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
});
