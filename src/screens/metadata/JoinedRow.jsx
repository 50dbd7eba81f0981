import { Chip } from '../../components/ui/Chip';
import { ListRow } from '../../components/ui/ListRow';

/** An album or artist that is joined to the one being edited. */
export function JoinedRow({ title, detail, onSeparate }) {
  return (
    <ListRow
      title={title}
      detail={detail}
      numberOfLines={2}
      trailing={
        <Chip
          isSelected
          label="Separate"
          aria-label={`Separate ${title}`}
          onPress={onSeparate}
        />
      }
    />
  );
}
