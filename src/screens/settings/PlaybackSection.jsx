import { Platform } from 'react-native';
import { SwitchRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Caption } from '../../components/ui/Text';
import { usePreference } from '../../hooks/usePreference';
import { RESUME_GRACE_PERIOD_SEC } from '../../playback/createPlayerSetup';

const describeSystemLimit = () =>
  Platform.OS === 'android'
    ? `This works while Verso is on screen, and for ${RESUME_GRACE_PERIOD_SEC / 60} minutes after you pause.`
    : 'This works only while Verso is on screen.';

export function PlaybackSection() {
  const [resumeOnConnect, setResumeOnConnect] =
    usePreference('resumeOnConnect');
  return (
    <Section title="Playback">
      <SwitchRow
        title="Resume on audio connection"
        detail="Paused music continues when headphones or a car connect."
        value={resumeOnConnect}
        onChange={setResumeOnConnect}
      />
      <Caption>{describeSystemLimit()}</Caption>
    </Section>
  );
}
