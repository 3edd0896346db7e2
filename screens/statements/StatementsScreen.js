import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { useIsFeatureOffered, useLeaseQuery } from '../../services/lease.service';
import { useStatementsQuery } from '../../services/statements.service';
import { formatPeriod } from './formatPeriod';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

function formatFileSize(byteCount) {
  if (byteCount >= MEGABYTE) return `${(byteCount / MEGABYTE).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / KILOBYTE)} KB`;
}

function groupByYear(statements) {
  const getYear = (statement) => statement.period_end.slice(0, 4);
  return [...new Set(statements.map(getYear))].map((year) => ({
    key: year,
    title: year,
    data: statements.filter((statement) => getYear(statement) === year),
  }));
}

export default function StatementsScreen({ navigation }) {
  const statementsQuery = useStatementsQuery();
  const isOffered = useIsFeatureOffered('statements');
  const providerName = useLeaseQuery().data?.provider.name ?? 'your provider';

  function renderRow(statement) {
    return (
      <ListRow
        icon="document-text-outline"
        title={formatPeriod(statement)}
        subtitle={`PDF · ${formatFileSize(statement.size_bytes)}`}
        onPress={() => navigation.navigate('StatementViewer', { statement })}
      />
    );
  }

  return (
    <Screen title="Statements" isScrollable={!statementsQuery.data}>
      <QueryState query={statementsQuery} isOffered={isOffered}>
        {({ items }) => (
          <CardList
            sections={groupByYear(items)}
            renderRow={renderRow}
            pagedQuery={statementsQuery}
            onRefresh={statementsQuery.refetch}
            emptyState={
              <EmptyState
                icon="document-text-outline"
                title="No statements yet"
                message={`Your benefit statements appear here when ${providerName} issues them.`}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
