import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../styles/theme';
import IconButton from './IconButton';
import Text, { getMaxFontScale } from './Text';

/** A large title on a tab; a back button and a centred title on a stack screen. */
export default function ScreenHeader({ title, action, isTab }) {
  const navigation = useNavigation();

  if (isTab) {
    return (
      <View style={[styles.header, styles.tabHeader]}>
        <Text
          role="heading"
          variant="title"
          adjustsFontSizeToFit
          minimumFontScale={0.6}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {action}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" size={26} onPress={() => navigation.goBack()} />
      <Text
        role="heading"
        variant="subheading"
        align="center"
        maxFontSizeMultiplier={getMaxFontScale('title')}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.actionSlot}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  tabHeader: { paddingHorizontal: spacing.screen },
  title: { flex: 1 },
  actionSlot: { minWidth: MIN_TOUCH_SIZE },
});
