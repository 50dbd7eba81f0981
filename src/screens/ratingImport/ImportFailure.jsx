import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/ui/Notice';
import { selectImportFailure } from '../../store/ratingImport/ratingImportSlice';

export function ImportFailure() {
  const failure = useSelector(selectImportFailure);
  return (
    failure !== null && (
      <Notice
        role="alert"
        title="Nothing was imported"
        detail={failure}
        style={styles.notice}
      />
    )
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: 10 },
});
