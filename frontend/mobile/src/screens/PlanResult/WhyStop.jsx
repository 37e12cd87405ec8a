import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { energyStore } from '#rules';
import { Caption } from '@/components/common/Caption';
import { reasonsFor, standingText } from '@/services/planning/reasonWording';
import { CostWorking } from './CostWorking';
import { DetourChart } from './DetourChart';
import { styles } from './styles';

function Reason({ icon, text }) {
  const { colors } = useTheme();
  return (
    <View style={styles.insight}>
      <Icon source={icon} size={20} color={colors.primary} />
      <Text variant="bodyMedium" style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

/** The rule that chose the first stop, which unfolds into its rivals, the formula and the chart. */
export function WhyStop({ plan, request, option, onPick }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={[styles.fold, { borderTopColor: colors.elevation.level2 }]}>
      <TouchableRipple
        role="button"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      >
        <View style={styles.foldHead}>
          <View style={styles.fill}>
            <Text variant="titleMedium">
              {t(option.stopCount > 1 ? 'whyStop.titleFirst' : 'whyStop.title')}
            </Text>
            <Caption>{standingText(t, option, plan.prefer)}</Caption>
          </View>
          <Icon source={isOpen ? 'chevron-up' : 'chevron-down'} size={24} />
        </View>
      </TouchableRipple>
      {isOpen && (
        <View style={styles.foldBody}>
          {reasonsFor(t, option).map(reason => (
            <Reason key={reason.icon} {...reason} />
          ))}
          {option.costWon === null ? (
            <Caption>{t('result.notices.priceUnknown')}</Caption>
          ) : (
            <CostWorking request={request} option={option} />
          )}
          {option.chart.length > 1 && (
            <>
              <Text variant="titleSmall" role="heading">
                {t('whyStop.chart')}
              </Text>
              <DetourChart
                option={option}
                economy={energyStore(request.vehicle, option.stopKind).economy}
                onPick={onPick}
              />
            </>
          )}
        </View>
      )}
    </View>
  );
}
