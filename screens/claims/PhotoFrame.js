import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Touchable from '../../components/Touchable';
import { spacing } from '../../styles/theme';

export const PHOTO_FRAME_HEIGHT = 228;

/** A photo that opens full screen when tapped. `children` fill its bottom corners, right first. */
export default function PhotoFrame({ uri, title, children }) {
  const navigation = useNavigation();
  return (
    <Card style={styles.frame}>
      <Touchable
        aria-label={`View ${title.toLowerCase()} full screen`}
        onPress={() => navigation.navigate('PhotoViewer', { uri, title })}
      >
        <Image source={{ uri }} resizeMode="contain" style={styles.photo} />
      </Touchable>
      <View style={styles.corners}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, overflow: 'hidden' },
  photo: { width: '100%', height: PHOTO_FRAME_HEIGHT - 2 * spacing.md, marginVertical: spacing.md },
  corners: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.xs,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
