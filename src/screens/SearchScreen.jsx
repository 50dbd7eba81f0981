import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PageScrollView } from '../components/nav/PageScroll';
import { DetailScreen } from '../components/nav/Screen';
import { EmptyState } from '../components/ui/EmptyState';
import { SearchField } from '../components/ui/SearchField';
import { Spinner } from '../components/ui/Spinner';
import { useBackButton } from '../hooks/useBackButton';
import { useSearchIndex } from '../hooks/useSearchIndex';
import { MAX_NAME_LENGTH } from '../lib/limits';
import { MIN_QUERY_LENGTH, parseQuery } from '../lib/search/query';
import { SearchResults } from './search/SearchResults';

export function SearchScreen() {
  const searchIndex = useSearchIndex();
  const [text, setText] = useState('');
  const [expandedGroup, setExpandedGroup] = useState(null);
  const query = useMemo(() => parseQuery(text), [text]);
  const isFocused = useIsFocused();

  const isExpanded = expandedGroup !== null;
  const collapseGroup = () => setExpandedGroup(null);
  useBackButton(collapseGroup, isFocused && isExpanded);

  function handleChangeText(newText) {
    setText(newText);
    collapseGroup();
  }

  return (
    <DetailScreen
      onBack={isExpanded ? collapseGroup : undefined}
      toolbar={
        <SearchField
          autoFocus
          label="Search"
          maxLength={MAX_NAME_LENGTH}
          value={text}
          onChangeText={handleChangeText}
          style={styles.field}
        />
      }
    >
      {query === null && (
        <PageScrollView>
          <EmptyState
            icon="search"
            title="Search your library"
            message={`Type at least ${MIN_QUERY_LENGTH} characters of an artist, album, song, note or playlist, or a year or genre.`}
          />
        </PageScrollView>
      )}
      {query !== null && searchIndex === null && <Spinner label="Searching" />}
      {query !== null && searchIndex !== null && (
        <SearchResults
          searchIndex={searchIndex}
          query={query}
          expandedGroup={expandedGroup}
          onExpand={setExpandedGroup}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginRight: 16, marginBottom: 2 },
});
