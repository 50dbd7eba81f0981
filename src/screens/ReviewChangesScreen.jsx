import { useSelector } from 'react-redux';
import { PageList } from '../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { EmptyState } from '../components/ui/EmptyState';
import { ListHeading } from '../components/ui/ListHeading';
import { Spinner } from '../components/ui/Spinner';
import { useSuggestions } from '../hooks/useSuggestions';
import { selectUndoableLinks } from '../store/link/selectors';
import { LOCKED } from '../store/lock/guards';
import { LinkRow } from './reviewChanges/LinkRow';
import { SuggestionCard } from './reviewChanges/SuggestionCard';

const MIN_CARD_HEIGHT = 220;

// The keys give a recycled cell new buttons, which refuse the second tap of a double tap.
const ITEM_RENDERERS = {
  suggestion: ({ id, suggestion }) => (
    <SuggestionCard key={id} suggestion={suggestion} />
  ),
  empty: () => (
    <EmptyState
      icon="check"
      title="Nothing to review"
      message="When music you rated goes missing and similar music appears, Verso asks here."
    />
  ),
  heading: () => <ListHeading>Linked</ListHeading>,
  link: ({ id, link }) => <LinkRow key={id} link={link} />,
};

const getItemType = item => item.type;

const renderItem = ({ item }) => ITEM_RENDERERS[item.type](item);

function listItems(suggestions, links, firstAlbumId) {
  const isFirst = ({ albumId, newAlbumId }) =>
    [albumId, newAlbumId].includes(firstAlbumId);
  return [
    ...suggestions
      .slice()
      .sort((left, right) => isFirst(right) - isFirst(left))
      .map(suggestion => ({
        type: 'suggestion',
        id: suggestion.id,
        suggestion,
      })),
    suggestions.length === 0 && { type: 'empty', id: 'empty' },
    links.length > 0 && { type: 'heading', id: 'heading' },
    ...links.map(link => ({ type: 'link', id: link.id, link })),
  ].filter(Boolean);
}

/** Params: an optional `albumId`, whose suggestions come first. */
export function ReviewChangesScreen({ route }) {
  const suggestions = useSuggestions();
  const links = useSelector(selectUndoableLinks);
  return (
    <DetailScreen title="Review changes">
      {suggestions === null || links === LOCKED ? (
        <Spinner />
      ) : (
        <PageList
          data={listItems(suggestions, links, route.params?.albumId)}
          renderItem={renderItem}
          getItemType={getItemType}
          minItemHeight={suggestions.length > 0 ? MIN_CARD_HEIGHT : undefined}
          ListHeaderComponent={
            <PageTitle
              title="Review changes"
              description={
                suggestions.length > 0 &&
                'Some of your rated music has no files, and similar music is on this device. Nothing has been moved.'
              }
            />
          }
        />
      )}
    </DetailScreen>
  );
}
