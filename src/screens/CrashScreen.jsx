import { PageScrollView } from '../components/nav/PageScroll';
import { Screen } from '../components/nav/Screen';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';

/** The fallback of the root error boundary. The store lives outside it. */
export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <PageScrollView>
        <EmptyState
          icon="warning"
          title="Something went wrong"
          message="Verso couldn’t show this screen. Your ratings and notes are safe."
        >
          <Button
            variant="primary"
            label="Back to Library"
            onPress={() => resetErrorBoundary()}
          />
        </EmptyState>
      </PageScrollView>
    </Screen>
  );
}
