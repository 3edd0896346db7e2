import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import QueueRefusal from '../../components/QueueRefusal';
import { getCategoryIcon } from '../../constants/categoryIcons';
import useIsNarrow from '../../hooks/useIsNarrow';
import { formatShortDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatKilometres } from '../../utils/numbers';
import ClaimChip from './ClaimChip';
import { openFormForQueueItem } from './claimForms';

const ICON_MIN_WIDTH = 350;

/** A row for `claim`. One that is not sent yet has its `queueItem`, and only the preview's fields. */
export default function ClaimRow({ claim }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow(ICON_MIN_WIDTH);
  const { queueItem } = claim;
  const isHomeCharging = claim.kind === 'home_charging';
  const icon = isHomeCharging ? 'home-outline' : getCategoryIcon(claim.category_name);
  const date = formatShortDate(claim.receipt_date);

  return (
    <>
      <ListRow
        icon={isNarrow ? undefined : icon}
        title={isHomeCharging ? 'Home charging' : claim.category_name}
        subtitle={isHomeCharging ? `${date} · ${formatKilometres(claim.distance_km)}` : date}
        value={claim.amount && formatMoney(claim.amount)}
        trailing={<ClaimChip claim={claim} />}
        onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}
      />
      {queueItem?.refusalCode && (
        <QueueRefusal
          item={queueItem}
          noun="claim"
          onEdit={() => openFormForQueueItem(navigation, queueItem)}
        />
      )}
    </>
  );
}
