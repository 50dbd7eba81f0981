import { StepSlider } from '../../components/scoring/StepSlider';
import { Section } from '../../components/ui/Section';
import { Caption } from '../../components/ui/Text';
import { MAX_SHORT_THRESHOLD_SEC, WEIGHT_STEP } from '../../lib/scoring';

const WEIGHT_SCALE = {
  maximum: 1,
  step: WEIGHT_STEP,
  formatValue: weight => weight.toFixed(1),
};

const SLIDERS = {
  hiddenWeight: { label: 'Hidden track weight', ...WEIGHT_SCALE },
  interludeWeight: { label: 'Interlude weight', ...WEIGHT_SCALE },
  shortWeight: { label: 'Short song weight', ...WEIGHT_SCALE },
  shortThresholdSec: {
    label: 'Short song threshold',
    detail: 'A song is short below this length',
    maximum: MAX_SHORT_THRESHOLD_SEC,
    step: 5,
    buttonStep: 1,
    formatValue: seconds => `${seconds} s`,
  },
};

export function WeightsSection({ config, onChange, onPreview }) {
  return (
    <Section title="Weights for every album">
      <Caption>
        At 1.0 a track counts in full; at 0.0 it is left out. A short interlude
        takes both weights.
      </Caption>
      {Object.entries(SLIDERS).map(([field, sliderProps]) => (
        <StepSlider
          key={field}
          {...sliderProps}
          value={config[field]}
          onChange={value => onChange(field, value)}
          onPreview={value => onPreview(field, value)}
        />
      ))}
    </Section>
  );
}
