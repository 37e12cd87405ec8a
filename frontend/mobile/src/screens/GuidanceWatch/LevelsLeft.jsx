import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { eachStore, totalRangeKm } from '@/services/guidance/levelRules';
import { isCurrent } from '@/services/guidance/statusRules';
import { formatPct } from '@/services/planning/wording';
import { formatNumber, formatTime, joinFacts } from '@/utils/format';
import { LevelFields, useLevelsForm } from './LevelFields';
import { styles } from './styles';

/** It starts empty, so that only a figure read from the dashboard can be saved as one. */
function Correction({ vehicle, moment, onSave, onClose }) {
  const { t } = useTranslation();
  const blank = eachStore(vehicle, () => '');
  const { control, handleSubmit } = useLevelsForm(blank, {
    isOptional: Object.keys(blank).length > 1,
  });
  const save = handleSubmit(levels => {
    const entered = Object.entries(levels).filter(([, pct]) =>
      Number.isFinite(pct),
    );
    if (entered.length > 0) onSave(Object.fromEntries(entered));
    onClose();
  });
  return (
    <View style={styles.group}>
      <LevelFields
        levels={blank}
        moment={moment}
        control={control}
        autoFocus
        onSubmitEditing={save}
      />
      <View style={styles.formActions}>
        <ActionButton mode="text" onPress={onClose}>
          {t('common.cancel')}
        </ActionButton>
        <ActionButton mode="contained-tonal" onPress={save}>
          {t('common.save')}
        </ActionButton>
      </View>
    </View>
  );
}

/** The levels estimated from the way driven, which the driver can put right. */
export function LevelsLeft({ controls: { watch, now, correctLevels } }) {
  const { t } = useTranslation();
  const [isCorrecting, setCorrecting] = useState(false);
  const { trip } = watch;
  const { levels, levelsAt, rangePct, terms } = trip;
  const moment = trip.phase === 'arrived' ? 'arrived' : 'now';
  if (isCorrecting)
    return (
      <Correction
        vehicle={terms.vehicle}
        moment={moment}
        onSave={correctLevels}
        onClose={() => setCorrecting(false)}
      />
    );
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        {Object.keys(levels)
          .sort()
          .map(kind => (
            <Text key={kind} variant="titleMedium">
              {t(`watch.level.${moment}.${kind}`, {
                level: formatPct(levels[kind]),
              })}
            </Text>
          ))}
        <Caption>
          {joinFacts(
            t('watch.range', { km: formatNumber(totalRangeKm(trip)) }),
            rangePct !== 100 &&
              t('watch.economy', { share: formatPct(rangePct) }),
            !isCurrent(levelsAt, now) &&
              t('watch.asOf', { time: formatTime(levelsAt) }),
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
