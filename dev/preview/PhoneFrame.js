import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/theme';

/** Holds the app to the width of a phone in a desktop browser. */
export default function PhoneFrame({ children }) {
  return (
    <View style={styles.page}>
      <View style={styles.phone}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
  phone: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});
