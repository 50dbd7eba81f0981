import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/overlay/Sheet';
import { SheetActions } from '../../components/overlay/SheetButtons';
import { SheetTextInput } from '../../components/overlay/SheetTextInput';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useOverlay } from '../../hooks/useOverlay';
import { deleteAccount } from '../../store/account/thunks';
import { FormError, PasswordField } from './loginFields';
import { useAccountForm } from './useAccountForm';

export function DeleteAccountSheet({ onClose }) {
  const { showToast } = useOverlay();
  const { form, pendingThunk, sendRequest } = useAccountForm({ password: '' });
  const isPending = pendingThunk !== null;

  const submitPassword = form.handleSubmit(async ({ password }) => {
    if (await sendRequest(deleteAccount, password)) {
      onClose();
      showToast('Account and cloud backups deleted');
    }
  });

  return (
    <Sheet title="Delete your account?">
      <View style={styles.form}>
        <Text color="textSecondary">
          This deletes the account and its cloud backups, and can’t be undone.
          Your ratings and notes on this device stay.
        </Text>
        <PasswordField
          component={SheetTextInput}
          control={form.control}
          enterKeyHint="done"
        />
        <FormError control={form.control} />
      </View>
      <SheetActions>
        <Button
          variant="primary"
          label="Delete account and backups"
          isBusy={isPending}
          onPress={() => submitPassword()}
        />
        <Button label="Cancel" disabled={isPending} onPress={() => onClose()} />
      </SheetActions>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16 },
});
