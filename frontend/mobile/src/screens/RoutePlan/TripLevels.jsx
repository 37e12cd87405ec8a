import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { stopKindsOf } from '#rules';
import { RangeBadge } from '@/components/common/RangeBadge';
import { SwitchRow } from '@/components/common/SwitchRow';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import {
  departureOf,
  hasTarget,
  tripRangePct,
} from '@/services/planning/requestRules';
import { LevelFields } from './LevelFields';
import { styles } from './styles';

/** The car's levels and targets, and the trip's switches. `form` and `asked` are those of `useLevelsForm`. */
export function TripLevels({ vehicle, form, asked, now, onSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, preferences, setPreferences } = usePlanDraft();
  const { onlyNeeded, avoidTolls } = preferences;
  const kinds = stopKindsOf(vehicle);
  const rangePct = tripRangePct(vehicle, draft, now);

  function setOnlyNeeded(on) {
    setPreferences({ onlyNeeded: on });
    form.clearErrors(['targetPct', 'battery.targetPct']);
  }
  const rangeBadge = rangePct !== 100 && (
    <TouchableRipple
      role="button"
      style={styles.badgeTarget}
      onPress={() => navigation.navigate('TripOptions')}
    >
      <RangeBadge
        vehicle={vehicle}
        rangePct={rangePct}
        time={departureOf(draft, now) ?? now}
      />
    </TouchableRipple>
  );
  const levelProps = {
    form,
    vehicle,
    rangePct,
    hasTarget: !onlyNeeded,
    hasLapsed: !onlyNeeded && !hasTarget(asked),
    onSubmit,
  };
  return (
    <>
      {asked.battery ? (
        <>
          <LevelFields {...levelProps} kinds={['fuel']} />
          <LevelFields
            {...levelProps}
            kinds={['charge']}
            group="battery"
            aside={rangeBadge}
          />
        </>
      ) : (
        <LevelFields {...levelProps} kinds={kinds} aside={rangeBadge} />
      )}
      <View style={styles.switches}>
        {kinds.length > 1 && (
          <SwitchRow
            label={t('plan.ownBattery')}
            value={asked.battery}
            onChange={on => form.setValue('ownBattery', on)}
          />
        )}
        <SwitchRow
          label={t('plan.onlyNeeded')}
          value={onlyNeeded}
          onChange={setOnlyNeeded}
        />
        <SwitchRow
          label={t('plan.avoidTolls')}
          value={avoidTolls}
          onChange={on => setPreferences({ avoidTolls: on })}
        />
      </View>
    </>
  );
}
