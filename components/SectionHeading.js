import { StyleSheet } from 'react-native';

import { spacing } from '../styles/theme';
import Text from './Text';

export default function SectionHeading({ children }) {
  return (
    <Text role="heading" variant="subheading" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
});
