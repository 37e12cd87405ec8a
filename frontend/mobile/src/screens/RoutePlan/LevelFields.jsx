import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { amountToBuy, energyStore, levelsSchema } from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { FormField } from '@/components/common/FormField';
import { SectionTitle } from '@/components/common/SectionTitle';
import { kmLeft } from '@/services/planning/rules';
import { formatAmount } from '@/services/planning/wording';
import { formatNumber, joinFacts } from '@/utils/format';
import { styles } from './styles';

const levelSchema = levelsSchema.pick(['levelPct']);

/** As much of what was typed as is valid: both figures, the level alone, or nothing. */
const validPartOf = typed =>
  [levelsSchema, levelSchema]
    .find(schema => schema.isValidSync(typed))
    ?.cast(typed, { stripUnknown: true });

function Gauge({ levelPct = 0, targetPct = levelPct }) {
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
function meaningOf(
  t,
  { vehicle, kinds, rangePct },
  { levelPct, targetPct },
  hasLapsed,
) {
  const km = kinds.reduce(
    (sum, kind) => sum + kmLeft(vehicle, kind, levelPct, rangePct),
    0,
  );
  const amountOf = kind =>
    formatAmount(
      kind,
      amountToBuy(energyStore(vehicle, kind), levelPct, targetPct),
    );
  return joinFacts(
    t('plan.range', { km: formatNumber(km) }),
    hasLapsed && t('plan.targetLapsed'),
    targetPct &&
      t('plan.buying', { amount: kinds.map(amountOf).join(t('plan.or')) }),
  );
}

/**
 * A level and its target, for the tank, the battery or both `kinds`. `group` nests them in the form.
 * `hasLapsed` says that the level has passed a remembered target, which the plan then leaves out.
 */
export function LevelFields({
  form: { control, formState, getFieldState, setValue, trigger },
  hasTarget,
  hasLapsed,
  group,
  aside,
  onSubmit,
  ...car
}) {
  const { t } = useTranslation();
  const { kinds } = car;
  const fields = hasTarget ? ['levelPct', 'targetPct'] : ['levelPct'];
  const nameOf = field => (group ? `${group}.${field}` : field);
  const [levelPct, targetPct] = useWatch({
    control,
    name: [nameOf('levelPct'), nameOf('targetPct')],
  });
  const levels = validPartOf({ levelPct, ...(hasTarget && { targetPct }) });
  const { error } = getFieldState(nameOf('targetPct'), formState);
  function noteTyping(field) {
    if (field === 'targetPct') setValue(nameOf('isTargetTyped'), true);
    // The target's error depends on the level too.
    if (formState.isSubmitted) trigger(nameOf('targetPct'));
  }
  function submitWithoutTarget() {
    setValue(nameOf('isTargetTyped'), false);
    return onSubmit();
  }
  return (
    <View style={styles.group}>
      <View style={styles.levelHeading}>
        <SectionTitle>
          {t(`plan.stores.${kinds.length > 1 ? 'both' : kinds[0]}`)}
        </SectionTitle>
        {aside}
      </View>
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
            onChangeText={() => noteTyping(field)}
            onSubmitEditing={onSubmit}
            style={styles.fill}
          />
        ))}
      </View>
      {error?.message.code === 'aboveLevel' && (
        <ActionButton mode="contained-tonal" onPress={submitWithoutTarget}>
          {t('plan.onlyNeededOffer')}
        </ActionButton>
      )}
      <Gauge {...levels} />
      <Caption>
        {levels ? meaningOf(t, car, levels, hasLapsed) : t('plan.levelHint')}
      </Caption>
    </View>
  );
}
