import { AlbumRow } from '../components/library/MediaRows';
import { PageList } from '../components/nav/PageScroll';
import { PageTitle } from '../components/nav/Screen';
import { EmptyState } from '../components/ui/EmptyState';
import { LIST_GETTERS } from './year/albumLists';
import { YearPage } from './year/YearPage';

function AlbumList({ title, description, items, getRowProps }) {
  return (
    <PageList
      data={items}
      renderItem={({ item }) => (
        <AlbumRow albumId={item.id} {...getRowProps(item)} />
      )}
      ListHeaderComponent={
        <PageTitle title={title} description={description} />
      }
      ListEmptyComponent={
        <EmptyState
          icon="album"
          title="No albums"
          message="Play most of an album in one listen, and it counts here."
        />
      }
    />
  );
}

/** The albums behind one figure of the year page. */
export function YearAlbumsScreen({ route: { params } }) {
  return (
    <YearPage title={`Your ${params.year}`} year={params.year}>
      {summary => (
        <AlbumList {...LIST_GETTERS[params.listName](summary, params)} />
      )}
    </YearPage>
  );
}
