import { useWatch } from 'react-hook-form';

import { getErrorMessage } from '../../services/errorMessages';
import {
  useHomeChargingEstimateQuery,
  useHomeChargingQuery,
} from '../../services/homeCharging.service';
import CategoryField from './CategoryField';
import ClaimFormGate from './ClaimFormGate';
import ClaimFormScreen from './ClaimFormScreen';
import ClaimImpact from './ClaimImpact';
import HomeChargingEstimate from './HomeChargingEstimate';
import PhotoField from './PhotoField';
import ReadingField from './ReadingField';
import useClaimForm from './useClaimForm';

const TITLE = 'Home charging';

function HomeChargingForm({ lease, budgets, homeCharging }) {
  const claimForm = useClaimForm({
    kind: 'home_charging',
    leaseId: lease.id,
    validationMode: 'onChange',
    defaultValues: {
      startReadingId: homeCharging.suggested_start_reading_id ?? '',
      endReadingId: homeCharging.suggested_end_reading_id ?? '',
      categoryId: homeCharging.suggested_category_id ?? '',
    },
  });
  const { control } = claimForm.form;
  const { startReadingId, endReadingId, categoryId } = useWatch({ control });

  const readings = [...homeCharging.readings].reverse();
  const findReading = (readingId) => readings.find(({ id }) => id === readingId);
  const startReading = findReading(startReadingId);
  const endReading = findReading(endReadingId);
  const distanceKm =
    startReading && endReading ? endReading.reading_km - startReading.reading_km : 0;
  const budget = budgets.find(({ id }) => id === categoryId);
  const estimateQuery = useHomeChargingEstimateQuery({
    startReadingId,
    endReadingId,
    isEnabled: distanceKm > 0,
  });

  function validateEndReading(readingId, values) {
    const start = findReading(values.startReadingId);
    const end = findReading(readingId);
    if (!end) return 'Choose the reading to claim up to.';
    const isInOrder = !start || end.reading_km > start.reading_km;
    return isInOrder || getErrorMessage({ code: 'invalid_reading_range' });
  }

  function submitClaim() {
    claimForm.saveClaim({
      body: {
        category_id: budget.id,
        start_reading_id: startReadingId,
        end_reading_id: endReadingId,
      },
      preview: {
        category_name: budget.name,
        amount: estimateQuery.data?.amount ?? null,
        receipt_date: endReading.date,
        start_km: startReading.reading_km,
        end_km: endReading.reading_km,
        distance_km: distanceKm,
      },
    });
  }

  return (
    <ClaimFormScreen
      title={TITLE}
      claimForm={claimForm}
      isBlocked={estimateQuery.error?.isTransient === false}
      onSubmit={submitClaim}
    >
      <ReadingField
        control={control}
        name="startReadingId"
        label="From reading"
        readings={readings}
        rules={{
          validate: (id) => Boolean(findReading(id)) || 'Choose the reading to claim from.',
          deps: 'endReadingId',
        }}
      />
      <ReadingField
        control={control}
        name="endReadingId"
        label="To reading"
        readings={readings}
        rules={{ validate: validateEndReading }}
      />
      {distanceKm > 0 && <HomeChargingEstimate query={estimateQuery} distanceKm={distanceKm} />}
      <PhotoField
        control={control}
        title="Odometer"
        hint="Your provider checks it against your reading."
        getDraft={claimForm.getDraft}
      />
      <CategoryField control={control} budgets={budgets} />
      <ClaimImpact amount={estimateQuery.data?.amount} budget={budget} />
    </ClaimFormScreen>
  );
}

/** `route.params.draft`, a ClaimDraft, fills the form for an edit, a copy or a recovery. */
export default function HomeChargingScreen({ navigation }) {
  const homeChargingQuery = useHomeChargingQuery();
  const homeCharging = homeChargingQuery.data;

  function findUnavailableReason() {
    if (!homeCharging) return null;
    if (!homeCharging.is_available) {
      const message = getErrorMessage({ code: 'home_charging_unavailable' });
      return { icon: 'flash-outline', title: 'Not available', message };
    }
    if (homeCharging.readings.length >= 2) return null;
    return {
      icon: 'speedometer-outline',
      title: 'You need two readings',
      message: 'A home charging claim covers the distance between two odometer readings.',
      actionLabel: 'Add a reading',
      onAction: () => navigation.popTo('Tabs', { screen: 'Kilometres' }),
    };
  }

  return (
    <ClaimFormGate
      title={TITLE}
      requiredQuery={homeChargingQuery}
      unavailableReason={findUnavailableReason()}
    >
      {({ lease, budgets }) => (
        <HomeChargingForm
          key={lease.id}
          lease={lease}
          budgets={budgets}
          homeCharging={homeCharging}
        />
      )}
    </ClaimFormGate>
  );
}
