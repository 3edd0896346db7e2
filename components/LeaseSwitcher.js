import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import useSwitchLease from '../hooks/useSwitchLease';
import { useLeasesQuery } from '../services/lease.service';
import { useSelectedLeaseId } from '../stores/lease.store';
import { MIN_TOUCH_SIZE } from '../styles/theme';
import { formatMonthYear, getToday } from '../utils/dates';
import ChoiceDialog from './ChoiceDialog';
import RegoPlate from './RegoPlate';
import Touchable from './Touchable';

function describeTerm(lease) {
  if (lease.is_closed) return `Closed ${formatMonthYear(lease.closed_on)}`;
  if (lease.start_date > getToday()) return `Starts ${formatMonthYear(lease.start_date)}`;
  return `${lease.months_remaining === 0 ? 'Ended' : 'Ends'} ${formatMonthYear(lease.end_date)}`;
}

function createOption(lease) {
  return {
    value: lease.id,
    title: lease.vehicle,
    subtitle: `${lease.rego} · ${describeTerm(lease)}`,
  };
}

/** The rego of the selected lease as a button that switches lease. With one lease, `fallback`. */
export default function LeaseSwitcher({ fallback = null }) {
  const leases = useLeasesQuery().data?.items ?? [];
  const selectedLeaseId = useSelectedLeaseId();
  const switchLease = useSwitchLease();
  const [isOpen, setIsOpen] = useState(false);
  if (leases.length < 2) return fallback;

  const selectedLease = leases.find(({ id }) => id === selectedLeaseId) ?? leases[0];

  return (
    <View>
      <Touchable
        aria-label={`Switch lease, showing ${selectedLease.rego}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <RegoPlate rego={selectedLease.rego} icon="chevron-down" />
      </Touchable>
      <ChoiceDialog
        isVisible={isOpen}
        icon="car-sport-outline"
        title="Your leases"
        options={leases.map(createOption)}
        value={selectedLease.id}
        onChange={switchLease}
        dismissLabel="Close"
        onDismiss={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
