import { selectIsLocked } from '../store/lock/lockSlice';
import { selectIsPlayerOpen } from '../store/playback/selectors';
import { selectTablesGeneration } from '../store/storage/storageSlice';

const hasDeletedRow = (oldTable, newTable) =>
  oldTable !== newTable &&
  oldTable.some(
    (oldPage, pageIndex) =>
      oldPage !== newTable[pageIndex] &&
      oldPage.some((row, rowIndex) => row && !newTable[pageIndex]?.[rowIndex]),
  );

// A covered route must not keep protected content or the id of a deleted row. A
// rating can delete timeline events, which no component selects by id.
const invalidatesRoutes = (oldState, newState) =>
  selectIsLocked(oldState) !== selectIsLocked(newState) ||
  selectTablesGeneration(oldState) !== selectTablesGeneration(newState) ||
  Object.keys(oldState.tables).some(
    name =>
      name !== 'timelineEvents' &&
      hasDeletedRow(oldState.tables[name], newState.tables[name]),
  );

// The iOS back swipe reveals `route` before it has focus. For a tab, the stack emits
// the event on the parent route.
function addRevealListener({ navigation, route }, listener) {
  const parent = navigation.getParent();
  return (parent ?? navigation).addListener('transitionStart', ({ data }) => {
    const { routes, index } = navigation.getState();
    const isInactiveTab =
      parent !== undefined && routes[index].key !== route.key;
    if (!data.closing && !isInactiveTab) {
      listener();
    }
  });
}

/**
 * A view of `store` that does not notify its subscribers while `route` is under
 * another route or the player. `getState` is always current.
 */
export const createRouteStore = (store, { navigation, route }) => ({
  ...store,
  subscribe(listener) {
    let state = store.getState();
    const unsubscribeFromStore = store.subscribe(() => {
      const oldState = state;
      state = store.getState();
      const isCovered =
        !navigation.isFocused() ||
        (selectIsPlayerOpen(oldState) && selectIsPlayerOpen(state));
      if (!isCovered || invalidatesRoutes(oldState, state)) {
        listener();
      }
    });
    const unsubscribeFromFocus = navigation.addListener('focus', listener);
    const unsubscribeFromReveal = addRevealListener(
      { navigation, route },
      listener,
    );
    return () => {
      unsubscribeFromStore();
      unsubscribeFromReveal();
      unsubscribeFromFocus();
    };
  },
});
