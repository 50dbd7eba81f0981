import { usePageLayout } from '../../hooks/usePageLayout';
import { useRunAction } from '../../hooks/useRunAction';
import { freshListenEnded } from '../../store/ratings/ratingsSlice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Replaces page content that the fresh listen of `albumId` hides. */
export function FreshListenNotice({ albumId, detail }) {
  const runAction = useRunAction();
  const { gutter } = usePageLayout();
  return (
    <Notice
      icon="hide"
      title="You’re listening fresh"
      detail={detail}
      style={{ marginHorizontal: gutter }}
    >
      <Button
        label="End fresh listen"
        onPress={() => runAction(freshListenEnded(albumId))}
      />
    </Notice>
  );
}
