import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { FieldProblem } from '@/components/common/FieldProblem';
import { useStartTrip } from '@/hooks/useStartTrip';
import { noteOn } from '@/services/planning/noticeWording';
import {
  describeStopCount,
  describeTripCost,
} from '@/services/planning/wording';
import { joinFacts } from '@/utils/format';
import { styles } from './styles';

/** What Start would start, always in view, with whatever has just gone wrong. */
export function StartBar({
  planning: { plan, request, loading, failure },
  option,
}) {
  const { t } = useTranslation();
  const start = useStartTrip();
  const { canFinish, stop, stopCount, tripWon } = option;
  const problems = [
    failure && t('result.unchanged', { reason: failure.message }),
    !failure &&
      noteOn(plan, option, 'pickNotEligible') &&
      t('result.pickRefused'),
    !canFinish && t('result.runsOut'),
  ];

  return (
    <>
      {problems.filter(Boolean).map(message => (
        <FieldProblem key={message} error={{ message }} padding="none" />
      ))}
      <View style={styles.startBar}>
        <View testID="start-summary" style={styles.fill} aria-live="polite">
          <Text variant="titleMedium">
            {describeTripCost(t, option)}
            {tripWon !== null && (
              <Caption variant="bodySmall">{` ${t('result.inAll')}`}</Caption>
            )}
          </Text>
          <Caption variant="bodySmall" numberOfLines={1}>
            {joinFacts(
              canFinish && describeStopCount(t, stopCount),
              stop?.name,
            )}
          </Caption>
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
    </>
  );
}
