import { StyleSheet } from 'react-native';
import { ActionBar } from '../../components/nav/ActionBar';
import { Button } from '../../components/ui/Button';
import { Caption } from '../../components/ui/Text';

/** A step's main button. A `disabledReason` disables it and shows above it. */
export function ImportAction({ disabledReason, disabled, ...buttonProps }) {
  return (
    <ActionBar>
      {disabledReason !== null && (
        <Caption style={styles.reason}>{disabledReason}</Caption>
      )}
      <Button
        variant="primary"
        disabled={disabled || disabledReason !== null}
        {...buttonProps}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: 'center' },
});
