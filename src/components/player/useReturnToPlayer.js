import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { playerOpened } from '../../store/playback/playbackSlice';
import { selectIsPlayerOpen } from '../../store/playback/selectors';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Navigation minimises the player. If the calling screen did so, going back reopens it. */
export function useReturnToPlayer() {
  const store = useStore();
  const navigation = useNavigation();
  const [wasPlayerOpen] = useState(() => selectIsPlayerOpen(store.getState()));

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (wasPlayerOpen && BACK_ACTION_TYPES.includes(data.action.type)) {
          store.dispatch(playerOpened());
        }
      }),
    [navigation, store, wasPlayerOpen],
  );
}
