import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { energyStore, levelsSchema, rangeKm } from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { FormField } from '@/components/common/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatNumber } from '@/utils/format';
import { formatPct } from '@/services/planning/wording';
import { styles } from './styles';

const levelSchema = levelsSchema.pick(['levelPct']);

function Correction({ estimatePct, onSave }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(levelSchema, {
    levelPct: Math.round(estimatePct),
  });
  const save = handleSubmit(({ levelPct }) => onSave(levelPct));
  return (
    <View style={styles.correction}>
      <FormField
        control={control}
        name="levelPct"
        label={t('plan.fields.battery.levelPct')}
        unit="%"
        numeric
        autoFocus
        selectTextOnFocus
        maxLength={5}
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
export function ChargeLeft({
  watch: {
    levels: { chargePct },
    request,
  },
  onCorrect,
}) {
  const { t } = useTranslation();
  const [isCorrecting, setCorrecting] = useState(false);
  if (isCorrecting) {
    const save = pct => {
      onCorrect(pct);
      setCorrecting(false);
    };
    return <Correction estimatePct={chargePct} onSave={save} />;
  }
  const km = rangeKm(energyStore(request.vehicle, 'charge'), chargePct);
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <Text variant="titleMedium">
          {t('watch.charge', { level: formatPct(chargePct) })}
        </Text>
        <Caption>{t('watch.chargeRange', { km: formatNumber(km) })}</Caption>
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
