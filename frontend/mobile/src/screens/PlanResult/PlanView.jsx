import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { OPTION_KINDS } from '#rules';
import { Notice } from '@/components/common/Notice';
import { PreferenceControl } from '@/components/common/PreferenceControl';
import { SpeedControl } from '@/components/common/SpeedControl';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useOffline } from '@/hooks/useOffline';
import { noticesFor } from '@/services/planning/noticeWording';
import { compareOptions } from '@/services/planning/comparisonWording';
import { BetterStop } from './BetterStop';
import { CardPair } from './ChoiceCard';
import { CostWorking } from './CostWorking';
import { HybridChoice } from './HybridChoice';
import { OmittedCard, OptionCard } from './OptionCard';
import { OtherStops } from './OtherStops';
import { RouteMap } from './RouteMap';
import { Section } from './Section';
import { StartBar } from './StartBar';
import { styles } from './styles';
import { WholeTrip } from './WholeTrip';

/** The answer first (map, options, Start), then the trip and the working of the chosen `option`. */
export function PlanView({ planning, option, onChoose }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const { plan, request } = planning;
  // The next reply may suggest the other option, but the driver is working on this one.
  const refining = refine =>
    offline
      ? undefined
      : value => {
          onChoose(option.kind);
          return refine(value);
        };
  const pick = refining(stationId => planning.pick(option.kind, stationId));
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
        plan={plan}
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
        <BetterStop option={option} prefer={plan.prefer} onPick={pick} />
        {noticesFor(t, plan, option, request).map(notice => (
          <Notice key={notice.text} {...notice} />
        ))}
      </View>
      {option.hybrid && (
        <HybridChoice plan={plan} option={option} onPick={pick} />
      )}
      <WholeTrip plan={plan} request={request} option={option} />
      {option.stop && (
        <>
          <CostWorking request={request} option={option} />
          <OtherStops request={request} option={option} onPick={pick} />
        </>
      )}
      {option.stop && !offline && (
        <Section title={t('result.replan')}>
          <PreferenceControl
            value={request.prefer}
            onChange={refining(planning.setPrefer)}
          />
          {option.stopKind === 'charge' && (
            <SpeedControl
              vehicle={request.vehicle}
              value={request.filters.speed ?? 'any'}
              onChange={refining(planning.setSpeed)}
            />
          )}
        </Section>
      )}
    </ScreenFrame>
  );
}
