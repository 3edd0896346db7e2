import { StyleSheet, View } from 'react-native';

import Banner from '../../components/Banner';
import Icon from '../../components/Icon';
import { SkeletonBlock } from '../../components/Skeleton';
import { useIsOnline } from '../../stores/network.store';
import { colors, radii, spacing } from '../../styles/theme';
import PhotoFrame, { PHOTO_FRAME_HEIGHT } from './PhotoFrame';

/** The photo of a claim of `kind`. The data of `query` is its URI. */
export default function ClaimPhoto({ query, kind }) {
  const isOnline = useIsOnline();
  if (query.isPending) return <SkeletonBlock height={PHOTO_FRAME_HEIGHT} radius={radii.card} />;
  if (!query.data) {
    return (
      <Banner
        icon="image-outline"
        message={
          isOnline ? "We couldn't load the photo." : 'Connect to the internet to see the photo.'
        }
        actionLabel="Retry"
        onAction={() => query.refetch()}
      />
    );
  }
  return (
    <PhotoFrame uri={query.data} title={kind === 'home_charging' ? 'Odometer' : 'Receipt'}>
      <View style={styles.zoomHint}>
        <Icon name="expand-outline" />
      </View>
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  zoomHint: {
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.backdrop,
    pointerEvents: 'none',
  },
});
