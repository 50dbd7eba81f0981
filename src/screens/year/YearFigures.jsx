import { StyleSheet, View } from 'react-native';
import { Caption, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatInteger } from '../../utils/format';

const HOUR_SEC = 60 * 60;
const MIN_WHOLE_HOURS = 10;

const formatHours = hours =>
  hours < MIN_WHOLE_HOURS
    ? String(Math.round(hours * 10) / 10)
    : formatInteger(Math.round(hours));

function Figure({ value, label, onPress }) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={isLargeText ? styles.figureRow : styles.figure}
    >
      <Text variant="pageScore">{value}</Text>
      <Caption>{label}</Caption>
    </Touchable>
  );
}

export function YearFigures({ summary: { lists, durationSec }, onOpenList }) {
  return (
    <View style={styles.figures}>
      <Figure
        value={formatInteger(lists.heard.length)}
        label={lists.heard.length === 1 ? 'Album heard' : 'Albums heard'}
        onPress={() => onOpenList('heard')}
      />
      <Figure
        value={formatInteger(lists.firstListens.length)}
        label="For the first time"
        onPress={() => onOpenList('firstListens')}
      />
      <Figure
        value={formatHours(durationSec / HOUR_SEC)}
        label="Hours"
        onPress={() => onOpenList('hours')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  figure: { flexGrow: 1 },
  figureRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
  },
});
