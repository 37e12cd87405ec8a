import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { amountToBuy, energyStore, levelsSchema, rangeKm } from '#rules';
import { Caption } from '@/components/common/Caption';
import { FormField } from '@/components/common/FormField';
import { SectionTitle } from '@/components/common/SectionTitle';
import { formatNumber, joinFacts } from '@/utils/format';
import { formatAmount } from '@/services/planning/wording';
import { styles } from './styles';

function Gauge({ levelPct = 0, targetPct = 0 }) {
  const { colors } = useTheme();
  const part = (pct, backgroundColor) => (
    <View style={{ width: `${pct}%`, backgroundColor }} />
  );
  return (
    <View
      aria-hidden
      style={[styles.gauge, { backgroundColor: colors.surfaceVariant }]}
    >
      {part(levelPct, colors.primary)}
      {part(targetPct - levelPct, colors.inversePrimary)}
    </View>
  );
}

/** What the typed levels mean for this car, so that a slip shows before the plan does. */
function meaningOf(t, vehicle, kinds, { levelPct, targetPct }) {
  const km = kinds.reduce(
    (sum, kind) => sum + rangeKm(energyStore(vehicle, kind), levelPct),
    0,
  );
  const amounts = kinds.map(kind =>
    formatAmount(
      kind,
      amountToBuy(energyStore(vehicle, kind), levelPct, targetPct),
    ),
  );
  return joinFacts(
    t('plan.range', { km: formatNumber(km) }),
    t('plan.buying', { amount: amounts.join(t('plan.or')) }),
  );
}

/** A level and its target, for the tank, the battery or both `kinds`. `group` nests them in the form. */
export function LevelFields({
  form: { control },
  vehicle,
  kinds,
  group,
  onSubmit,
}) {
  const { t } = useTranslation();
  const fields = ['levelPct', 'targetPct'];
  const nameOf = field => (group ? `${group}.${field}` : field);
  const [levelPct, targetPct] = useWatch({ control, name: fields.map(nameOf) });
  const typed = { levelPct, targetPct };
  const levels = levelsSchema.isValidSync(typed)
    ? levelsSchema.cast(typed)
    : null;
  return (
    <View style={styles.group}>
      <SectionTitle>
        {t(`plan.stores.${kinds.length > 1 ? 'both' : kinds[0]}`)}
      </SectionTitle>
      <View style={styles.pair}>
        {fields.map(field => (
          <FormField
            key={field}
            control={control}
            name={nameOf(field)}
            label={t(`plan.fields.${nameOf(field)}`)}
            unit="%"
            numeric
            maxLength={5}
            selectTextOnFocus
            returnKeyType="done"
            onSubmitEditing={onSubmit}
            style={styles.fill}
          />
        ))}
      </View>
      <Gauge {...levels} />
      <Caption>
        {levels ? meaningOf(t, vehicle, kinds, levels) : t('plan.levelHint')}
      </Caption>
    </View>
  );
}
