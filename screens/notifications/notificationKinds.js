/** Each kind of notification, keyed by its name in the API and in the driver's preferences. */
export const NOTIFICATION_KINDS = {
  claims: { icon: 'receipt-outline', title: 'Claims', description: 'When a claim changes' },
  budget: {
    icon: 'trending-up-outline',
    title: 'Budget alerts',
    description: 'When spending heads over budget',
  },
  service: {
    icon: 'construct-outline',
    title: 'Service reminders',
    description: '30 and 7 days before',
  },
  registration: {
    icon: 'car-outline',
    title: 'Registration reminders',
    description: '30 and 7 days before',
  },
  lease: {
    icon: 'calendar-outline',
    title: 'Lease reminders',
    description: 'End of lease, and your 31 March odometer reading',
  },
};
