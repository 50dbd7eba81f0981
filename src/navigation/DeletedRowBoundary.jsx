import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../components/nav/Screen';
import { useOverlay } from '../hooks/useOverlay';
import { selectHasDeletedRow } from '../store/tables/staleIds';

function ClosingScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { closeSheets } = useOverlay();
  useEffect(() => {
    if (isFocused) {
      closeSheets();
      navigation.goBack();
    }
  }, [closeSheets, isFocused, navigation]);
  return <Screen />;
}

/** Closes a route whose params name a deleted row, and the sheets over it. */
export function DeletedRowBoundary({ children }) {
  const { params } = useRoute();
  const hasDeletedRow = useSelector(state =>
    selectHasDeletedRow(state, params),
  );
  return hasDeletedRow ? <ClosingScreen /> : children;
}
