import { getAdapters } from '../../adapters/registry';
import Banner from '../../components/Banner';
import ErrorBanner from '../../components/ErrorBanner';
import QueryState from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import ToggleRow from '../../components/ToggleRow';
import { usePrefsQuery, useSetPrefMutation } from '../../services/prefs.service';
import { usePushPermission, useRegisterDeviceMutation } from '../../services/push.service';
import { NOTIFICATION_KINDS } from './notificationKinds';

function PermissionBanner() {
  const permission = usePushPermission();
  const registerDevice = useRegisterDeviceMutation();
  if (!permission || permission === 'granted') return null;

  const canAsk = permission === 'undetermined';
  return (
    <Banner
      tone="primary"
      icon="notifications-off-outline"
      title="Notifications are off on this phone"
      message="Turn them on to hear about claims and budgets."
      actionLabel={canAsk ? 'Turn on' : 'Open Settings'}
      onAction={() => (canAsk ? registerDevice.mutate() : getAdapters().system.openSettings())}
    />
  );
}

export default function NotificationSettingsScreen() {
  const prefsQuery = usePrefsQuery();
  const setPref = useSetPrefMutation();

  return (
    <Screen title="Notifications" onRefresh={prefsQuery.refetch}>
      <PermissionBanner />
      <ErrorBanner error={setPref.error} />
      <QueryState query={prefsQuery} skeleton={<SkeletonRows isAccent rowCount={5} />}>
        {(prefs) => (
          <RowGroup isAccent>
            {Object.entries(NOTIFICATION_KINDS).map(([name, { icon, title, description }]) => (
              <ToggleRow
                key={name}
                icon={icon}
                title={title}
                subtitle={description}
                isOn={prefs[name]}
                onChange={(isOn) => setPref.mutate({ name, isOn })}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Screen>
  );
}
