import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { usePlan } from '@/hooks/usePlan';
import { describeDestination, formatPct } from '@/services/planning/wording';
import { NoStop } from './NoStop';
import { PlanView } from './PlanView';
import { styles } from './styles';

export function PlanResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const planning = usePlan();
  const { request, plan, failure, retry } = planning;
  const [chosenKind, setChosenKind] = useState(null);
  const title = describeDestination(t, request);
  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);
  const caution = route.params?.isLevelOld && (
    <Notice
      flush
      icon="history"
      text={t('result.oldLevel', { level: formatPct(request.levelPct) })}
      action={{ label: t('result.changeLevel'), onPress: navigation.goBack }}
    />
  );

  if (plan?.options.length > 0) {
    const ofKind = wanted => plan.options.find(({ kind }) => kind === wanted);
    const option = ofKind(chosenKind) ?? ofKind(plan.suggested);
    return (
      <PlanView
        planning={planning}
        option={option}
        onChoose={setChosenKind}
        caution={caution}
      />
    );
  }
  if (failure)
    return (
      <ScreenFrame>
        <StateMessage
          icon="alert-circle-outline"
          title={t('result.failed')}
          text={failure.message}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </ScreenFrame>
    );
  if (!planning.loading)
    return <NoStop planning={planning} caution={caution} />;
  return (
    <ScreenFrame>
      <View style={styles.waiting}>
        <ActivityIndicator
          size="large"
          accessibilityLabel={t('common.loading')}
        />
        <Caption style={styles.centred}>{t('result.working')}</Caption>
      </View>
    </ScreenFrame>
  );
}
