import { useTranslation } from 'react-i18next';
import { vehicleRangePct } from '#rules';
import { formatPct } from '@/services/planning/wording';
import { Badge } from './Badge';

/** The share of its usual range that a trip at `time` gets, whenever that is not all of it. */
export function RangeBadge({ vehicle, rangePct, time }) {
  const { t } = useTranslation();
  if (rangePct === 100) return null;
  const isCold = rangePct < 100 && vehicleRangePct(vehicle, time) < 100;
  return (
    <Badge
      icon={isCold ? 'snowflake' : 'gauge'}
      label={t(isCold ? 'plan.winterRange' : 'plan.ownRange', {
        share: formatPct(rangePct),
      })}
    />
  );
}
