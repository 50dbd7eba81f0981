import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionBar } from '../components/nav/ActionBar';
import { PageScrollView } from '../components/nav/PageScroll';
import { DetailScreen } from '../components/nav/Screen';
import { Button } from '../components/ui/Button';
import { Chip } from '../components/ui/Chip';
import { EmptyState } from '../components/ui/EmptyState';
import { ProgressBar } from '../components/ui/ProgressBar';
import { Caption, Heading, Label, Text } from '../components/ui/Text';
import { useOverlay } from '../hooks/useOverlay';
import { LOCKED } from '../store/lock/guards';
import { CONTROL_MAX_FONT_SCALE, sizes } from '../theme/tokens';
import {
  formatCount,
  formatInteger,
  formatRating,
  formatScore,
} from '../utils/format';
import { TieOptions } from './ties/TieOptions';
import { useTieSession } from './ties/useTieSession';

const TALL_WINDOW_HEIGHT = 760;

const describeTie = (entity, { rowCount, score }) =>
  entity === 'album'
    ? `${formatCount(rowCount, 'album')} at ${formatScore(score)}`
    : `${formatCount(rowCount, 'song')} at ${formatRating(score)}`;

function Completion({ hasSkipped, onClose, onReset }) {
  const { requestConfirmation } = useOverlay();

  async function confirmReset() {
    const isConfirmed = await requestConfirmation({
      title: 'Start again?',
      message:
        'This forgets the order you gave the ties in this ranking. Scores stay as they are.',
      confirmLabel: 'Forget the order',
    });
    if (isConfirmed) {
      onReset();
    }
  }

  return (
    <EmptyState
      icon="check"
      title={hasSkipped ? 'That’s all for now' : 'Every tie is settled'}
      message={
        hasSkipped
          ? 'Your answers are saved. What you skipped comes up again next time.'
          : 'Rankings, exports and images now follow your order.'
      }
    >
      <Button variant="primary" label="See the ranking" onPress={onClose} />
      <Button variant="plain" label="Start again" onPress={confirmReset} />
    </EmptyState>
  );
}

function TieProgress({
  question: { remainingCount, rowCount, progress },
  onSkipScore,
}) {
  return (
    <View style={styles.progress}>
      <View style={styles.progressRow}>
        <Caption
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={styles.fill}
        >
          {remainingCount === 1
            ? 'Last one for this score'
            : `About ${formatInteger(remainingCount)} more for this score`}
        </Caption>
        {rowCount > 2 && <Chip label="Next score" onPress={onSkipScore} />}
      </View>
      <ProgressBar label="Settled at this score" progress={progress} />
    </View>
  );
}

/** `params.rowIds` limits the questions to a filtered ranking. */
export function TiesScreen({ navigation, route }) {
  const { entity, rowIds } = route.params;
  const session = useTieSession(entity, rowIds);
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const { question } = session;
  const closeScreen = () => navigation.isFocused() && navigation.goBack();
  if (question === LOCKED) {
    return null;
  }
  return (
    <DetailScreen
      title="Which is better?"
      toolbar={<Button variant="plain" label="Done" onPress={closeScreen} />}
    >
      <PageScrollView contentStyle={styles.page}>
        {question === null ? (
          <Completion
            hasSkipped={session.hasSkipped}
            onClose={closeScreen}
            onReset={session.resetOrder}
          />
        ) : (
          <>
            <View style={[styles.heading, isTall && styles.tallHeading]}>
              <Label>{describeTie(entity, question)}</Label>
              <Heading variant="pageTitle">Which is better?</Heading>
              <Text color="textSecondary">
                This sets their order. Scores stay as they are.
              </Text>
            </View>
            <TieOptions
              entity={entity}
              question={question}
              onChoose={session.chooseWinner}
            />
          </>
        )}
      </PageScrollView>
      <ActionBar>
        {question !== null && (
          <TieProgress question={question} onSkipScore={session.skipScore} />
        )}
        <View style={styles.buttons}>
          <Button
            label="Undo"
            disabled={!session.canUndo}
            onPress={session.undoStep}
            style={styles.fill}
          />
          <Button
            label="Skip"
            disabled={question === null}
            onPress={session.skipCandidate}
            style={styles.fill}
          />
        </View>
      </ActionBar>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: sizes.gutter },
  heading: { gap: 2, marginTop: 4, marginBottom: 18 },
  tallHeading: { marginBottom: 64 },
  progress: { marginTop: -12, marginBottom: 8 },
  progressRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  buttons: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
});
