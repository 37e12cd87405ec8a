import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { rangesOf } from '@/services/guidance/levelRules';
import { hasArrived } from '@/services/guidance/rules';
import { formatPct } from '@/services/planning/wording';
import { formatNumber, joinFacts } from '@/utils/format';
import { LevelField, useLevelForm } from './LevelField';
import { styles } from './styles';

function Correction({ label, estimatePct, onSave }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useLevelForm(estimatePct);
  const save = handleSubmit(({ levelPct }) => onSave(levelPct));
  return (
    <View style={styles.correction}>
      <LevelField
        control={control}
        label={label}
        autoFocus
        onSubmitEditing={save}
        style={styles.fill}
      />
      <ActionButton
        mode="contained-tonal"
        style={styles.saveCorrection}
        onPress={save}
      >
        {t('common.save')}
      </ActionButton>
    </View>
  );
}

/** The charge estimated from the distance driven, which the driver can put right. */
export function ChargeLeft({ watch, onCorrect }) {
  const { t } = useTranslation();
  const [isCorrecting, setCorrecting] = useState(false);
  const { levels, rangePct } = watch;
  const estimatePct = Math.round(levels.chargePct);
  const moment = hasArrived(watch) ? 'arrived' : 'now';
  if (isCorrecting) {
    const save = pct => {
      // Saving the estimate as it stands says nothing new, and would round it.
      if (pct !== estimatePct) onCorrect(pct);
      setCorrecting(false);
    };
    return (
      <Correction
        label={t(`watch.level.${moment}`)}
        estimatePct={estimatePct}
        onSave={save}
      />
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <Text variant="titleMedium">
          {t(`watch.charge.${moment}`, { level: formatPct(estimatePct) })}
        </Text>
        <Caption>
          {joinFacts(
            t('watch.range', { km: formatNumber(rangesOf(watch).charge) }),
            rangePct !== 100 &&
              t('watch.economy', { share: formatPct(rangePct) }),
          )}
        </Caption>
      </View>
      <ActionButton
        mode="text"
        compact
        icon="pencil-outline"
        accessibilityLabel={t('watch.correctLabel')}
        onPress={() => setCorrecting(true)}
      >
        {t('watch.correct')}
      </ActionButton>
    </View>
  );
}
