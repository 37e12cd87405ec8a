import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { OPTION_KINDS } from '#rules';
import { Notice } from '@/components/common/Notice';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useOffline } from '@/hooks/useOffline';
import { noticesFor } from '@/services/planning/noticeWording';
import { compareOptions } from '@/services/planning/wording';
import { CardPair } from './ChoiceCard';
import { CostWorking } from './CostWorking';
import { HybridChoice } from './HybridChoice';
import { Journey } from './Journey';
import { OmittedCard, OptionCard } from './OptionCard';
import { OtherStops } from './OtherStops';
import { RouteMap } from './RouteMap';
import { StartBar } from './StartBar';
import { styles } from './styles';

/** The answer first (map, options, Start), then the working for the chosen `option`. */
export function PlanView({ planning, option, onChoose }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const { plan, request } = planning;
  const pick = offline
    ? undefined
    : stationId => planning.pick(option.kind, stationId);
  const difference = compareOptions(t, plan);

  const cardFor = kind => {
    const own = plan.options.find(each => each.kind === kind);
    if (!own)
      return (
        <OmittedCard
          key={kind}
          {...plan.omitted.find(each => each.kind === kind)}
        />
      );
    return (
      <OptionCard
        key={kind}
        option={own}
        chosen={own === option}
        onPress={() => onChoose(kind)}
      />
    );
  };
  return (
    <ScreenFrame
      padded={false}
      footer={<StartBar planning={planning} option={option} />}
    >
      <RouteMap
        request={request}
        options={plan.options}
        chosen={option}
        onChoose={onChoose}
      />
      <View style={styles.answer}>
        <CardPair label={t('result.options')}>
          {OPTION_KINDS.map(cardFor)}
        </CardPair>
        {difference && (
          <Text
            testID="difference"
            variant="titleSmall"
            aria-live="polite"
            style={styles.centred}
          >
            {difference}
          </Text>
        )}
        {noticesFor(t, plan, option, request.card).map(notice => (
          <Notice key={notice.text} {...notice} />
        ))}
      </View>
      {option.hybrid && <HybridChoice option={option} onPick={pick} />}
      <CostWorking request={request} option={option} />
      <OtherStops
        request={request}
        option={option}
        onPick={pick}
        onSpeed={offline ? undefined : planning.setSpeed}
      />
      <Journey request={request} option={option} />
    </ScreenFrame>
  );
}
