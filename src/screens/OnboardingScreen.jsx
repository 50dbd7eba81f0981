import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { PageScrollView } from '../components/nav/PageScroll';
import { Screen } from '../components/nav/Screen';
import { Button } from '../components/ui/Button';
import { ListRow } from '../components/ui/ListRow';
import { Caption, Heading, Text } from '../components/ui/Text';
import { useTabBarOffset } from '../hooks/useBottomClearance';
import { requestPermission } from '../store/scan/thunks';
import { RecordIllustration } from './onboarding/RecordIllustration';

export function OnboardingScreen() {
  const dispatch = useDispatch();
  const paddingBottom = useTabBarOffset();
  return (
    <Screen>
      <PageScrollView contentStyle={{ ...styles.content, paddingBottom }}>
        <Text variant="title">verso</Text>
        <View style={styles.illustration}>
          <RecordIllustration />
        </View>
        <Heading variant="pageTitle">
          Albums, heard through and remembered.
        </Heading>
        <View>
          <ListRow
            icon="ranking"
            title="Rate each track as it plays"
            detail="Album scores and rankings follow."
          />
          <ListRow
            icon="note"
            title="Write on the back of the cover"
            detail="See how your mind changes over the years."
          />
        </View>
        <Button
          variant="primary"
          label="Allow music access"
          onPress={() => dispatch(requestPermission())}
        />
        <Caption style={styles.footer}>
          Verso needs access to find and play the music on this device. It never
          changes your files, and it works offline.
        </Caption>
      </PageScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 14, paddingTop: 10 },
  illustration: { flexGrow: 1, minHeight: 72, marginVertical: 4 },
  footer: { textAlign: 'center' },
});
