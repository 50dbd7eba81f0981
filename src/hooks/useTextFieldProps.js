import { useController } from 'react-hook-form';

/** Takes the options of `useController`. Returns the props that bind a `TextField` to that field. */
export function useTextFieldProps(controllerOptions) {
  const {
    field: { ref, value, onBlur, onChange },
    fieldState,
  } = useController(controllerOptions);
  return {
    ref,
    value,
    error: fieldState.error?.message,
    onBlur,
    onChangeText: onChange,
  };
}
