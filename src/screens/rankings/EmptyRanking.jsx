import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { AddAlbumButton } from '../manualAlbum/AddAlbumButton';

/** `isPast` means that the date is the cause: today the same filters have matches. */
export function EmptyRanking({
  entity,
  isFiltered,
  isPast,
  onClearFilters,
  onShowToday,
}) {
  const navigation = useNavigation();
  const noun = entity === 'album' ? 'albums' : 'songs';
  if (isFiltered && !isPast) {
    return (
      <EmptyState
        icon="filter"
        title={`No ${noun} match`}
        message={`None of your rated ${noun} fits these filters.`}
      >
        <Button label="Clear filters" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  if (isPast) {
    return (
      <EmptyState
        icon="clock"
        title="Nothing rated by then"
        message={`${isFiltered ? `The ${noun} that fit these filters were rated` : 'Your ratings start'} later. Choose a more recent date.`}
      >
        <Button label="Back to today" onPress={onShowToday} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="ranking"
      title={`No ranked ${noun} yet`}
      message={`Rate tracks as you listen, and your ${noun} take their places here.`}
    >
      <Button
        variant="primary"
        label="Choose an album"
        onPress={() => navigation.navigate('Library')}
      />
      <Button
        label="Import ratings"
        onPress={() => navigation.navigate('ImportRatings')}
      />
      <AddAlbumButton variant="plain" />
    </EmptyState>
  );
}
