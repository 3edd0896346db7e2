import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { SkeletonBlock } from '../../components/Skeleton';
import Text from '../../components/Text';
import useIsNarrow, { STACKED_WIDTH } from '../../hooks/useIsNarrow';
import { NOT_OFFERED_MESSAGE } from '../../services/errorMessages';
import { useQueuedClaims, useQueuedReadings } from '../../services/queue.service';
import { spacing } from '../../styles/theme';
import {
  describeBudgets,
  describeClaims,
  describeKilometres,
  describeQueuedItems,
  describeStatements,
} from './tileSubtitles';

const TILE_COUNT = 4;

function TileCard({ style, ...cardProps }) {
  const isSingleColumn = useIsNarrow(STACKED_WIDTH);
  return <Card style={[styles.tile, isSingleColumn && styles.fullWidth, style]} {...cardProps} />;
}

/** Opens the route called `name`. `subtitle.text` is null while its figures load. */
function Tile({ name, icon, subtitle, isOffered = true }) {
  const navigation = useNavigation();
  const { text, color = 'textSecondary' } = isOffered ? subtitle : { text: NOT_OFFERED_MESSAGE };
  return (
    <TileCard
      aria-label={`${name}. ${text ?? 'Loading'}`}
      onPress={() => navigation.navigate(name)}
    >
      <View style={styles.icons}>
        <Icon name={icon} size={24} color={isOffered ? 'primary' : 'textSecondary'} />
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </View>
      <Text variant="bodyStrong">{name}</Text>
      {text ? (
        <Text variant="caption" color={color}>
          {text}
        </Text>
      ) : (
        <View style={styles.loadingSubtitle}>
          <SkeletonBlock width="70%" height={10} />
        </View>
      )}
    </TileCard>
  );
}

/** What has not reached the server comes before the server's figures. */
function createSubtitle(query, describeData, queuedItems = []) {
  if (queuedItems.length > 0) return describeQueuedItems(queuedItems);
  if (query.data !== undefined) return describeData(query.data);
  return { text: query.isError ? "Couldn't load" : null };
}

export default function HomeTiles({
  lease,
  balanceQuery,
  budgetsQuery,
  readingsQuery,
  statementsQuery,
}) {
  const { features } = lease.provider;
  const queuedClaims = useQueuedClaims();
  const queuedReadings = useQueuedReadings();

  return (
    <View style={styles.grid}>
      <Tile
        name="Budgets"
        icon="pie-chart-outline"
        subtitle={createSubtitle(budgetsQuery, (budgetList) => describeBudgets(budgetList, lease))}
      />
      <Tile
        name="Claims"
        icon="receipt-outline"
        subtitle={createSubtitle(balanceQuery, describeClaims, queuedClaims)}
        isOffered={features.includes('claims')}
      />
      <Tile
        name="Kilometres"
        icon="speedometer-outline"
        subtitle={createSubtitle(readingsQuery, describeKilometres, queuedReadings)}
        isOffered={features.includes('km')}
      />
      <Tile
        name="Statements"
        icon="document-text-outline"
        subtitle={createSubtitle(statementsQuery, describeStatements)}
        isOffered={features.includes('statements')}
      />
    </View>
  );
}

export function SkeletonTiles() {
  return (
    <View style={styles.grid}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <TileCard key={index} style={styles.skeletonTile}>
          <SkeletonBlock width={24} height={24} />
          <SkeletonBlock width="55%" />
          <SkeletonBlock width="70%" height={10} />
        </TileCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexBasis: '40%', flexGrow: 1, paddingHorizontal: 14, paddingVertical: spacing.md },
  fullWidth: { flexBasis: '100%' },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  loadingSubtitle: { height: 17, justifyContent: 'center' },
  skeletonTile: { gap: spacing.sm },
});
