import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/library/Artwork';
import { ToolbarButton } from '../../components/nav/Screen';
import { Button } from '../../components/ui/Button';
import { Caption, Heading } from '../../components/ui/Text';

export function SaveButton({ editor }) {
  return (
    <ToolbarButton
      label="Save"
      disabled={!editor.canSave}
      onPress={editor.submitForm}
    />
  );
}

/** `children` are the fields. */
export function EditorForm({
  editor,
  title,
  artworkUri,
  albumTitle,
  children,
}) {
  return (
    <View style={styles.form}>
      <View style={styles.header}>
        <Thumbnail artworkUri={artworkUri} title={albumTitle} size={58} />
        <View style={styles.texts}>
          <Heading variant="pageTitle">{title}</Heading>
          <Caption>Your files are never changed.</Caption>
        </View>
      </View>
      {children}
      <Button
        label="Revert to original"
        disabled={!editor.canRevert}
        onPress={editor.revertEdits}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 18, paddingTop: 6, paddingBottom: 10 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginBottom: 4,
  },
  texts: { flex: 1 },
});
