import { StyleSheet } from 'react-native';

import { getAdapters } from '../../adapters/registry';
import FreshnessBanner from '../../components/FreshnessBanner';
import ListRow from '../../components/ListRow';
import RetryBanner from '../../components/RetryBanner';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import Text from '../../components/Text';
import { useLeaseQuery } from '../../services/lease.service';
import { usePushPermission } from '../../services/push.service';
import { spacing } from '../../styles/theme';
import ExportRow from '../balance/ExportRow';
import ProviderContact from '../lease/ProviderContact';
import LockSetting from './LockSetting';
import SignOutRow from './SignOutRow';

function SectionTitle({ children }) {
  return (
    <Text role="heading" variant="caption" color="textSecondary" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

function AccountCard({ leaseQuery }) {
  if (leaseQuery.isPending) return <SkeletonRows isAccent rowCount={1} />;
  if (!leaseQuery.data) return <RetryBanner query={leaseQuery} subject="your account" />;
  const { name, email } = leaseQuery.data.driver;
  return (
    <RowGroup isAccent>
      <ListRow icon="person-outline" title={name ?? 'Your account'} subtitle={email} />
    </RowGroup>
  );
}

export default function SettingsScreen({ navigation }) {
  const leaseQuery = useLeaseQuery();
  const lease = leaseQuery.data;
  const pushPermission = usePushPermission();
  const isPushOff = pushPermission !== undefined && pushPermission !== 'granted';

  return (
    <Screen title="Settings" onRefresh={leaseQuery.refetch}>
      <FreshnessBanner query={leaseQuery} />
      <AccountCard leaseQuery={leaseQuery} />
      <RowGroup isAccent>
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          subtitle={isPushOff ? 'Off on this phone' : 'Choose what you hear about'}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        {lease && <ExportRow lease={lease} />}
      </RowGroup>

      <SectionTitle>App lock</SectionTitle>
      <LockSetting />

      {lease && (
        <>
          <SectionTitle>Your lease provider</SectionTitle>
          <RowGroup isAccent>
            <ListRow icon="business-outline" title={lease.provider.name} />
          </RowGroup>
          <ProviderContact isAccent provider={lease.provider} />
        </>
      )}

      <RowGroup>
        <SignOutRow />
      </RowGroup>

      <Text variant="caption" color="textSecondary" align="center" style={styles.sectionTitle}>
        {`Novalane ${getAdapters().system.appVersion}`}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.sm },
});
