import { useFormState } from 'react-hook-form';
import { CloudErrorCode } from '../../api/CloudError';
import { ErrorText, TextField } from '../../components/ui/TextField';
import { useTextFieldProps } from '../../hooks/useTextFieldProps';
import { CLOUD_ERROR_MESSAGES } from '../../store/account/cloudErrorMessages';

// Firebase Authentication's minimum.
const MIN_PASSWORD_LENGTH = 6;

const EMAIL_RULES = {
  required: 'Enter your email address.',
  pattern: {
    value: /^\s*[^\s@]+@[^\s@]+\s*$/,
    message: CLOUD_ERROR_MESSAGES[CloudErrorCode.INVALID_EMAIL],
  },
};

function LoginField({ control, name, rules, ...fieldProps }) {
  const boundProps = useTextFieldProps({ control, name, rules });
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
      {...boundProps}
    />
  );
}

export function EmailField(fieldProps) {
  return (
    <LoginField
      name="email"
      label="Email"
      rules={EMAIL_RULES}
      autoComplete="email"
      inputMode="email"
      enterKeyHint="next"
      {...fieldProps}
    />
  );
}

export function PasswordField({ isNew = false, ...fieldProps }) {
  const validatePassword = password =>
    isNew
      ? password.length >= MIN_PASSWORD_LENGTH ||
        `Use at least ${MIN_PASSWORD_LENGTH} characters.`
      : password !== '' || 'Enter your password.';
  return (
    <LoginField
      name="password"
      label="Password"
      rules={{ validate: validatePassword }}
      placeholder={
        isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined
      }
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      {...fieldProps}
    />
  );
}

export function FormError({ control }) {
  // `errors` is mutated in place, so it cannot be a prop of a memoised element.
  const message = useFormState({ control }).errors.root?.message;
  return Boolean(message) && <ErrorText>{message}</ErrorText>;
}
