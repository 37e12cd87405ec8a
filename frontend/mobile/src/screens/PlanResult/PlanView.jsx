import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { OPTION_KINDS } from '#rules';
import { Badge } from '@/components/common/Badge';
import { Notice } from '@/components/common/Notice';
import { PreferenceControl } from '@/components/common/PreferenceControl';
import { RangeBadge } from '@/components/common/RangeBadge';
import { SpeedControl } from '@/components/common/SpeedControl';
import { SwitchRow } from '@/components/common/SwitchRow';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useOffline } from '@/hooks/useOffline';
import { factorsOf, noticesFor } from '@/services/planning/noticeWording';
import { compareOptions } from '@/services/planning/comparisonWording';
import { optionsAreAlike } from '@/services/planning/rules';
import { BetterStop } from './BetterStop';
import { CardPair } from './ChoiceCard';
import { HybridChoice } from './HybridChoice';
import { OmittedCard, OptionCard } from './OptionCard';
import { OtherStops } from './OtherStops';
import { RouteMap } from './RouteMap';
import { Section } from './Section';
import { StartBar } from './StartBar';
import { styles } from './styles';
import { WholeTrip } from './WholeTrip';
import { WhyStop } from './WhyStop';

function OptionCards({ plan, request, option: chosen, onChoose }) {
  const { t } = useTranslation();
  const isBoth = optionsAreAlike(plan);
  const cardFor = kind => {
    const isOwn = each => each.kind === kind;
    const option = plan.options.find(isOwn);
    if (!option)
      return <OmittedCard key={kind} {...plan.omitted.find(isOwn)} />;
    return (
      <OptionCard
        key={kind}
        plan={plan}
        request={request}
        option={option}
        isBoth={isBoth}
        chosen={option === chosen}
        onPress={() => onChoose(kind)}
      />
    );
  };
  return (
    <CardPair label={t('result.options')}>
      {(isBoth ? [chosen.kind] : OPTION_KINDS).map(cardFor)}
    </CardPair>
  );
}

/** What makes this trip's range or tolls unusual. */
function Factors({ plan, request, option }) {
  const { t } = useTranslation();
  const factors = factorsOf(t, plan, option);
  if (factors.length === 0 && plan.rangePct === 100) return null;
  return (
    <View style={styles.factors}>
      <RangeBadge
        vehicle={request.vehicle}
        rangePct={plan.rangePct}
        time={Date.parse(plan.departAt)}
      />
      {factors.map(factor => (
        <Badge key={factor.icon} {...factor} />
      ))}
    </View>
  );
}

function Replanning({ request, option, onPreferences, onSpeed }) {
  const { t } = useTranslation();
  return (
    <Section title={t('result.replan')}>
      <PreferenceControl
        value={request.prefer}
        onChange={prefer => onPreferences({ prefer })}
      />
      <SwitchRow
        label={t('plan.avoidTolls')}
        value={request.avoidTolls}
        onChange={avoidTolls => onPreferences({ avoidTolls })}
      />
      {option.stopKind === 'charge' && (
        <SpeedControl
          vehicle={request.vehicle}
          value={request.filters.speed ?? 'any'}
          onChange={onSpeed}
        />
      )}
    </Section>
  );
}

/** The answer first (map, options, Start), then the trip and the working of the chosen `option`. */
export function PlanView({ planning, option, onChoose, caution }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const { plan, request } = planning;
  // The next reply may suggest the other option, but the driver is working on this one.
  const keepingOption =
    refine =>
    (...changes) => {
      onChoose(option.kind);
      return refine(...changes);
    };
  const pick = offline
    ? undefined
    : keepingOption(stationId => planning.pick(option.kind, stationId));
  // Avoiding tolls is a choice of road, so the plan's own suggestion then stands.
  function setPreferences(changes) {
    onChoose('avoidTolls' in changes ? null : option.kind);
    return planning.setPreferences(changes);
  }
  const difference = compareOptions(t, plan);
  const shown = { plan, request, option };

  return (
    <ScreenFrame
      padded={false}
      footer={<StartBar planning={planning} option={option} />}
    >
      {caution}
      <RouteMap
        request={request}
        plan={plan}
        chosen={option}
        onChoose={onChoose}
      />
      <View style={styles.answer}>
        <OptionCards {...shown} onChoose={onChoose} />
        {option.hybrid && (
          <HybridChoice plan={plan} option={option} onPick={pick} />
        )}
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
        <Factors {...shown} />
      </View>
      <WholeTrip {...shown} />
      {option.stop && (
        <>
          <WhyStop {...shown} onPick={pick} />
          <OtherStops option={option} onPick={pick} />
        </>
      )}
      {!offline && (
        <Replanning
          request={request}
          onPreferences={setPreferences}
          onSpeed={keepingOption(planning.setSpeed)}
          option={option}
        />
      )}
    </ScreenFrame>
  );
}
