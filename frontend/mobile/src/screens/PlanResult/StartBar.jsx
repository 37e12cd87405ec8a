import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { FieldProblem } from '@/components/common/FieldProblem';
import { NavigationAppChooser } from '@/components/common/NavigationAppChooser';
import { useStartTrip } from '@/hooks/useStartTrip';

import { describeCost } from '@/services/planning/wording';
import { styles } from './styles';

/** What Start would start, always in view. */
export function StartBar({
  planning: { plan, request, loading, failure },
  option,
}) {
  const { t } = useTranslation();
  const { start, chooser } = useStartTrip();

  return (
    <>
      <FieldProblem
        error={
          failure && {
            message: t('result.unchanged', { reason: failure.message }),
          }
        }
        padding="none"
      />
      <FieldProblem
        error={!option.canFinish && { message: t('result.runsOut') }}
        padding="none"
      />
      <View style={styles.startBar}>
        <View style={styles.fill} aria-live="polite">
          <Caption variant="bodySmall" numberOfLines={1}>
            {option.stop.name}
          </Caption>
          <Text variant="titleMedium">{describeCost(t, option.costWon)}</Text>
        </View>
        <ActionButton
          icon="navigation-variant"
          loading={loading}
          disabled={loading}
          onPress={() => start(plan, request, option)}
          contentStyle={styles.startButton}
        >
          {t('result.start')}
        </ActionButton>
      </View>
      <NavigationAppChooser {...chooser} />
    </>
  );
}
