import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import LineChart from '../../components/LineChart';
import RetryBanner from '../../components/RetryBanner';
import { SkeletonCard } from '../../components/Skeleton';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { useIsFeatureOffered } from '../../services/lease.service';
import { useIsBalanceHidden } from '../../stores/balanceVisibility.store';
import { spacing } from '../../styles/theme';
import {
  describeForecast,
  describeResponsibleCategory,
  UNAVAILABLE_MESSAGES,
} from './forecastText';

function ForecastCard({ forecast }) {
  const isBalanceHidden = useIsBalanceHidden();
  const { title, message } = describeForecast(forecast, { isBalanceHidden });
  const mayRunOut = forecast.depletion_date !== null;
  const points = forecast.points.map(({ date, amount }) => ({ date, value: Number(amount) }));
  const zeroPoints = [points[0].date, forecast.end_date].map((date) => ({ date, value: 0 }));

  return (
    <Card isAccent style={styles.card}>
      <SplitRow>
        <Text role="heading" variant="caption" color="textSecondary">
          Forecast
        </Text>
        <Chip label="Estimate" />
      </SplitRow>
      <View accessible style={styles.summary}>
        <Text variant="figure">{title}</Text>
        <Text variant="label" color="textSecondary">
          {message}
        </Text>
      </View>
      <LineChart
        summary={`Chart of your estimated balance to the end of your lease. ${title}. ${message}`}
        startDate={points[0].date}
        endDate={forecast.end_date}
        series={[
          { variant: 'reference', color: 'textSecondary', points: zeroPoints, label: '$0' },
          { variant: 'projection', color: mayRunOut ? 'error' : 'primary', points, hasArea: true },
        ]}
      />
    </Card>
  );
}

function ResponsibleCategory({ category }) {
  const navigation = useNavigation();
  const canRequestChange = useIsFeatureOffered('budget_change');
  return (
    <Banner
      tone="primary"
      icon="trending-up"
      {...describeResponsibleCategory(category)}
      actionLabel={canRequestChange ? 'Request change' : 'See this budget'}
      onAction={() =>
        navigation.navigate(canRequestChange ? 'BudgetRequest' : 'CategoryDetail', {
          categoryId: category.id,
        })
      }
    />
  );
}

export default function Forecast({ query }) {
  if (query.isPending) return <SkeletonCard isAccent height={300} />;
  if (query.isLoadingError) return <RetryBanner query={query} subject="your forecast" />;

  const forecast = query.data;
  if (forecast.unavailable_reason) {
    return (
      <Banner
        icon="analytics-outline"
        message={UNAVAILABLE_MESSAGES[forecast.unavailable_reason]}
      />
    );
  }
  return (
    <>
      <ForecastCard forecast={forecast} />
      {forecast.responsible_category && (
        <ResponsibleCategory category={forecast.responsible_category} />
      )}
      <Text variant="label" color="textSecondary">
        All your budgets draw on this one balance, so spending less in one covers more in another.
        The estimate adds your budgets as you're paid, and takes out pending claims and your
        projected spending.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  summary: { gap: spacing.xs },
});
