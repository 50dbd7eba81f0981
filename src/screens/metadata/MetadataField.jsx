import { TRACK_KIND_LABELS } from '../../components/scoring/trackKinds';
import { TextField } from '../../components/ui/TextField';
import { useTextFieldProps } from '../../hooks/useTextFieldProps';
import { getFieldError } from '../../lib/metadata/fields';

export const FIELD_LABELS = {
  title: 'Title',
  artist: 'Artist',
  album: 'Album',
  year: 'Year',
  genre: 'Genre',
  disc: 'Disc',
  number: 'Track number',
  kind: 'Kind',
};

export const formatFieldText = (name, text) =>
  name === 'kind' ? TRACK_KIND_LABELS[text] : text || 'none';

export const formatOriginalHint = (name, text, originalText) =>
  text !== originalText && `Original: ${formatFieldText(name, originalText)}`;

/** The text field `name` of `editor.form`. Enter moves to `nextName`, if there is one. */
export function MetadataField({
  editor: { form, metadata },
  name,
  nextName,
  hint,
  ...fieldProps
}) {
  const originalText = metadata.originals[name];
  const boundProps = useTextFieldProps({
    control: form.control,
    name,
    rules: {
      validate: text =>
        text === metadata.values[name] ||
        (getFieldError(name, text, originalText) ?? true),
    },
  });
  return (
    <TextField
      label={FIELD_LABELS[name]}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextName && form.setFocus(nextName)}
      {...fieldProps}
      {...boundProps}
      hint={[formatOriginalHint(name, boundProps.value, originalText), hint]
        .filter(Boolean)
        .join('\n')}
    />
  );
}
