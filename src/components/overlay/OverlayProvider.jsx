import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { OverlayContext } from '../../hooks/useOverlay';
import { selectIsPlayerOpen } from '../../store/playback/selectors';
import { durations } from '../../theme/motion';
import { ThemeProvider, useTheme } from '../../theme/ThemeContext';
import { InertView } from '../ui/InertView';
import { CoveredRegion } from './CoveredRegion';
import { createSheetShortcuts } from './createSheetShortcuts';
import { SheetHost } from './SheetHost';
import { Toast } from './Toast';

function createOverlayApi(store, setSheets, setToast) {
  let currentSheets = [];
  let nextKey = 0;

  function updateSheets(transformSheets) {
    currentSheets = transformSheets(currentSheets);
    setSheets(currentSheets);
  }

  function closeSheet(key) {
    updateSheets(sheets =>
      sheets.map(sheet =>
        sheet.key === key ? { ...sheet, isOpen: false } : sheet,
      ),
    );
    setTimeout(
      () => updateSheets(sheets => sheets.filter(sheet => sheet.key !== key)),
      durations.exit,
    );
  }

  function openSheet(Component, props, { isAutomatic = false } = {}) {
    // The second tap of a double tap opens nothing.
    if (
      currentSheets.some(sheet => sheet.isOpen && sheet.Component === Component)
    ) {
      return Promise.resolve(undefined);
    }
    Keyboard.dismiss();
    const scheme = selectIsPlayerOpen(store.getState()) ? 'dark' : undefined;
    return new Promise(resolve => {
      const key = nextKey++;
      const onClose = result => {
        closeSheet(key);
        resolve(result);
      };
      updateSheets(sheets => [
        ...sheets,
        { key, Component, props, scheme, isOpen: true, isAutomatic, onClose },
      ]);
    });
  }

  return {
    openSheet,
    ...createSheetShortcuts(openSheet),
    closeSheets: () => currentSheets.forEach(sheet => sheet.onClose()),
    showToast: (message, action) =>
      setToast({
        key: nextKey++,
        message,
        action,
        initialValue: action?.selectValue?.(store.getState()),
      }),
    dismissToast: () => setToast(null),
    dismissAll() {
      const sheets = currentSheets;
      updateSheets(() => []);
      sheets.forEach(sheet => sheet.onClose());
      setToast(null);
    },
  };
}

/**
 * Owns every sheet, confirmation and toast. `useOverlay()` returns:
 *
 * - `openSheet(Component, props, { isAutomatic })`: `Component` renders a `Sheet` and
 *   receives `onClose(result)`. Resolves to that result, or undefined when dismissed.
 *   A sheet opened over the player is dark. `isAutomatic` marks one that no input opened.
 * - `showMenu`, `requestConfirmation`, `requestText`: `openSheet` for `MenuSheet`,
 *   `ConfirmationSheet` and `TextPromptSheet`.
 * - `showToast(message, action)`, where the optional `action` is
 *   `{ label, onPress, selectValue }`. The toast is dismissed when the result of the
 *   optional `selectValue(state)` changes, so an Undo cannot overwrite a newer value.
 * - `closeSheets()`, `dismissToast()`, and `dismissAll()`, which unmounts everything
 *   at once.
 */
export function OverlayProvider({ children }) {
  const store = useStore();
  const theme = useTheme();
  const isPlayerOpen = useSelector(selectIsPlayerOpen);
  const [sheets, setSheets] = useState([]);
  const [toast, setToast] = useState(null);
  const [overlayApi] = useState(() =>
    createOverlayApi(store, setSheets, setToast),
  );
  const isToastStale = useSelector(
    state => toast?.action?.selectValue?.(state) !== toast?.initialValue,
  );
  if (isToastStale) {
    setToast(null);
  }
  const topSheet = sheets.findLast(sheet => sheet.isOpen);

  return (
    <OverlayContext value={overlayApi}>
      <InertView isInert={topSheet !== undefined} style={styles.content}>
        <CoveredRegion isCovered={topSheet !== undefined}>
          {children}
        </CoveredRegion>
      </InertView>
      {sheets.map(sheet => (
        <InertView
          key={sheet.key}
          isInert={sheet !== topSheet}
          style={[
            StyleSheet.absoluteFill,
            !sheet.isOpen && styles.closingSheet,
          ]}
        >
          <ThemeProvider scheme={sheet.scheme ?? theme.scheme}>
            <SheetHost sheet={sheet} />
          </ThemeProvider>
        </InertView>
      ))}
      {toast && (
        <Toast
          key={toast.key}
          message={toast.message}
          action={toast.action}
          isSheetOpen={topSheet !== undefined}
          isPlayerOpen={isPlayerOpen}
          onDismiss={overlayApi.dismissToast}
        />
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closingSheet: { pointerEvents: 'none' },
});
