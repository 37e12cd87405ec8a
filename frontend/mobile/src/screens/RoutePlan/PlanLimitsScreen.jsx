import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { stopKindsOf } from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StationFilterFields } from '@/components/common/StationFilterFields';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import { useVehicles } from '@/hooks/useVehicles';
import { formatMinutes } from '@/utils/format';
import { chargesFast } from '@/services/planning/requestRules';
import { styles } from './styles';

const LIMITS_MIN = [null, 3, 5, 10, 20];
const LEAST_KW = [undefined, 100, 200, 300];

export function PlanLimitsScreen({ navigation }) {
  const { t } = useTranslation();
  const { active } = useVehicles();
  const {
    draft: { limits },
    change,
    clearLimits,
  } = usePlanDraft();
  const set = patch => change({ limits: { ...limits, ...patch } });
  const footer = (
    <View style={styles.pair}>
      <ActionButton mode="outlined" style={styles.fill} onPress={clearLimits}>
        {t('common.clear')}
      </ActionButton>
      <ActionButton style={styles.fill} onPress={navigation.goBack}>
        {t('common.done')}
      </ActionButton>
    </View>
  );
  return (
    <ScreenFrame footer={footer}>
      <View style={styles.group}>
        <ChoiceChips
          label={t('plan.limits.addedTime')}
          options={LIMITS_MIN.map(value => ({
            value,
            label: value ? formatMinutes(value) : t('plan.limits.noLimit'),
          }))}
          value={limits.maxAddedMin}
          onChange={maxAddedMin => set({ maxAddedMin })}
        />
        <Caption>{t('plan.limits.addedTimeHint')}</Caption>
      </View>
      {stopKindsOf(active).map(kind => (
        <View key={kind} style={styles.section}>
          <SectionTitle>{t(`plan.limits.kinds.${kind}`)}</SectionTitle>
          {kind === 'charge' && chargesFast(active) && (
            <ChoiceChips
              label={t('plan.limits.power')}
              options={LEAST_KW.map(kw => ({
                value: kw,
                label: kw ? t('plan.limits.kwOrMore', { kw }) : t('common.any'),
              }))}
              value={limits.charge.minKw}
              onChange={minKw => set({ charge: { ...limits.charge, minKw } })}
            />
          )}
          <StationFilterFields
            kind={kind}
            value={limits[kind]}
            onChange={filters => set({ [kind]: filters })}
          />
        </View>
      ))}
    </ScreenFrame>
  );
}
