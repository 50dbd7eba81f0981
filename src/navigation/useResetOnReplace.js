import { useNavigation } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useOverlay } from '../hooks/useOverlay';
import { tablesReplaced } from '../store/tables/tablesSlice';

/** Replacing the tables invalidates the ids that routes, sheets and Undo toasts hold. */
export function useResetOnReplace() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { dismissAll } = useOverlay();

  useEffect(() => {
    function resetInterface() {
      dismissAll();
      if (navigation.isReady()) {
        const settingsRoutes = navigation
          .getRootState()
          .routes.filter(({ name }) => name === 'Settings');
        navigation.reset({ routes: [{ name: 'Tabs' }, ...settingsRoutes] });
      }
    }
    return dispatch(
      addListener({ actionCreator: tablesReplaced, effect: resetInterface }),
    );
  }, [dismissAll, dispatch, navigation]);
}
