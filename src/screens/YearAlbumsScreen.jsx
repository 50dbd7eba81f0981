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

/** The albums that one figure of the year page counts. */
export function YearAlbumsScreen({ route: { params } }) {
  const getList = summary => LIST_GETTERS[params.listName](summary, params);

  function getImage(summary) {
    const { title, items } = getList(summary);
    return { heading: `${title} · ${summary.year}`, items, isNumbered: true };
  }

  return (
    <YearPage
      title={`Your ${params.year}`}
      year={params.year}
      getImage={getImage}
    >
      {summary => <AlbumList {...getList(summary)} />}
    </YearPage>
  );
}
