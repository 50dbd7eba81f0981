import { StyleSheet, View } from 'react-native';
import { EntityTabs } from '../../components/library/EntityTabs';
import { PageTitle } from '../../components/nav/Screen';
import { Chip } from '../../components/ui/Chip';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

/** A short window omits the title, which the tab bar repeats. */
export function RankingHeader({ entity, onEntityChange, onComparePress }) {
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const tabs = <EntityTabs entity={entity} onChange={onEntityChange} />;
  const compareChip = <Chip label="Compare" onPress={onComparePress} />;
  return isShortWindow && !isLargeText ? (
    <View style={styles.row}>
      <View style={styles.tabs}>{tabs}</View>
      {compareChip}
    </View>
  ) : (
    <>
      <PageTitle title="Rankings" action={compareChip} />
      {tabs}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 4 },
  tabs: { flex: 1 },
});
