import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import {
  createAccount,
  sendPasswordReset,
  signIn,
} from '../../store/account/thunks';
import { EmailField, FormError, PasswordField } from './loginFields';
import { useAccountForm } from './useAccountForm';

const MODES = [
  { value: 'signIn', label: 'Sign in', createThunk: signIn },
  { value: 'create', label: 'Create account', createThunk: createAccount },
];

export function SignInForm({ canCreateAccount = true }) {
  const [mode, setMode] = useState(MODES[0]);
  const [resetEmail, setResetEmail] = useState(null);
  const { form, pendingThunk, sendRequest } = useAccountForm({
    email: '',
    password: '',
  });

  const submitLogin = form.handleSubmit(login =>
    sendRequest(mode.createThunk, login),
  );

  function handleModeChange(modeValue) {
    form.clearErrors();
    setResetEmail(null);
    setMode(MODES.find(({ value }) => value === modeValue));
  }

  async function handleResetPress() {
    form.clearErrors();
    setResetEmail(null);
    const email = form.getValues('email').trim();
    if (
      (await form.trigger('email', { shouldFocus: true })) &&
      (await sendRequest(sendPasswordReset, email))
    ) {
      setResetEmail(email);
    }
  }

  return (
    <View style={styles.form}>
      {canCreateAccount && (
        <SegmentedTabs
          options={MODES}
          value={mode.value}
          onChange={handleModeChange}
        />
      )}
      <EmailField
        control={form.control}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        isNew={mode.value === 'create'}
        onSubmitEditing={() => submitLogin()}
      />
      <FormError control={form.control} />
      {resetEmail !== null && (
        <Notice
          role="status"
          aria-live="polite"
          icon="check"
          title="Check your email"
          detail={`If ${resetEmail} has an account, a link to choose a new password is on its way.`}
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant="primary"
          label={mode.label}
          isBusy={pendingThunk === mode.createThunk}
          onPress={() => submitLogin()}
        />
        {mode.value === 'signIn' && (
          <Button
            variant="plain"
            label="Reset password"
            isBusy={pendingThunk === sendPasswordReset}
            onPress={handleResetPress}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16, marginTop: 14 },
  buttons: { gap: 4, marginTop: 6 },
});
