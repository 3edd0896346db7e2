import { StyleSheet } from 'react-native';

import { getAdapters } from '../../adapters/registry';
import FreshnessBanner from '../../components/FreshnessBanner';
import ListRow from '../../components/ListRow';
import LockOptions from '../../components/LockOptions';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import Text from '../../components/Text';
import { getErrorMessage } from '../../services/errorMessages';
import { useLeaseQuery } from '../../services/lease.service';
import { changeLock, useLockCapabilities } from '../../services/lock.service';
import { usePushPermission } from '../../services/push.service';
import { useLockStore } from '../../stores/lock.store';
import { spacing } from '../../styles/theme';
import ExportRow from '../balance/ExportRow';
import ProviderContact from '../lease/ProviderContact';
import SignOutRow from './SignOutRow';

function SectionTitle({ children }) {
  return (
    <Text role="heading" variant="caption" color="textSecondary" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

function AccountRows({ leaseQuery }) {
  if (leaseQuery.isPending) return <SkeletonRows isAccent rowCount={2} />;
  if (!leaseQuery.data) {
    return (
      <RowGroup isAccent>
        <ListRow
          icon="refresh-outline"
          title="Retry loading your account"
          subtitle={getErrorMessage(leaseQuery.error)}
          onPress={() => leaseQuery.refetch()}
        />
      </RowGroup>
    );
  }
  const { driver, provider } = leaseQuery.data;
  return (
    <RowGroup isAccent>
      <ListRow
        icon="person-outline"
        title={driver.name ?? 'Your account'}
        subtitle={driver.email}
      />
      <ListRow icon="business-outline" title={provider.name} subtitle="Your lease provider" />
    </RowGroup>
  );
}

export default function SettingsScreen({ navigation }) {
  const leaseQuery = useLeaseQuery();
  const lockCapabilities = useLockCapabilities();
  const isLockOn = useLockStore((state) => state.setting === 'on');
  const pushPermission = usePushPermission();
  const isPushOff = pushPermission !== undefined && pushPermission !== 'granted';

  return (
    <Screen title="Settings" onRefresh={leaseQuery.refetch}>
      <FreshnessBanner query={leaseQuery} />
      <AccountRows leaseQuery={leaseQuery} />
      {leaseQuery.data && <ProviderContact isAccent provider={leaseQuery.data.provider} />}

      <SectionTitle>App lock</SectionTitle>
      <LockOptions capabilities={lockCapabilities} isOn={isLockOn} onChange={changeLock} />

      <SectionTitle>General</SectionTitle>
      <RowGroup isAccent>
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          subtitle={isPushOff ? 'Off on this phone' : 'Choose what you hear about'}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        {leaseQuery.data && <ExportRow lease={leaseQuery.data} />}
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
