import { StyleSheet } from 'react-native';
import { Label } from './Text';

/** The heading of a group of rows in a virtualized list. */
export function ListHeading({ children }) {
  return (
    <Label role="heading" style={styles.heading}>
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 18, paddingBottom: 6 },
});
