import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/theme';
import ErrorState from './ErrorState';
import FreshnessBanner from './FreshnessBanner';
import NotOffered from './NotOffered';
import { SkeletonRows } from './Skeleton';

/**
 * Picks the state for `query`: not offered, content, error or loading. `children` is a function of
 * the data, called whenever there is any, so cached content stays up through a failed refresh.
 */
export default function QueryState({
  query,
  skeleton = <SkeletonRows />,
  isOffered = true,
  hasFreshnessBanner = true,
  children,
}) {
  if (!isOffered || query.error?.code === 'feature_off') return <NotOffered />;
  if (query.data !== undefined) {
    return (
      <>
        {hasFreshnessBanner && <FreshnessBanner query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
