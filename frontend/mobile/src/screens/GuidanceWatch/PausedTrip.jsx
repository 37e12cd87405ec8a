import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NearestRow } from '@/components/cards/NearestRow';
import { ActionButton } from '@/components/common/ActionButton';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { levelToLeaveWith } from '@/services/guidance/levelRules';
import { hasArrived, itineraryLeft } from '@/services/guidance/rules';
import { describeStopNumber } from '@/services/guidance/wording';
import { formatPct } from '@/services/planning/wording';
import { formatTime, joinFacts } from '@/utils/format';
import { ChargeLeft } from './ChargeLeft';
import { LevelField, useLevelForm } from './LevelField';
import { Replacements } from './Replacements';
import { StatusCard } from './StatusCard';
import { styles } from './styles';
import { TripActions } from './TripActions';
import { TripAhead } from './TripAhead';
import { useSwitching } from './useSwitching';

// A notice is scrolled to with this much above it, which keeps the level field in view.
const FIELD_DP = 88;

function PauseStatus({ watch, leavePct }) {
  const { t } = useTranslation();
  const { name } = watch.stop;
  if (!hasArrived(watch))
    return (
      <StatusCard
        tone="unknown"
        icon="timer-sand-complete"
        lead={t('watch.ended.expired.title')}
        name={name}
        headline={t('watch.notWatched')}
        detail={t('watch.watchAgain')}
      />
    );
  const chargeTo = t('watch.chargeTo', { level: formatPct(leavePct) });
  const status = watch.alertedAt
    ? {
        tone: 'bad',
        icon: 'alert',
        headline: t('watch.counts.full'),
        detail: t('watch.waitOrSwitch', { time: formatTime(watch.endedAt) }),
      }
    : {
        tone: 'good',
        icon: 'battery-charging-high',
        headline: chargeTo,
        detail:
          leavePct > Math.ceil(watch.leaveLevelPct) &&
          watch.rangePct < watch.plannedRangePct &&
          t('watch.moreThanPlanned', { level: formatPct(watch.leaveLevelPct) }),
      };
  return (
    <StatusCard
      lead={joinFacts(
        t('watch.ended.arrived.title'),
        describeStopNumber(t, watch),
      )}
      name={name}
      {...status}
    />
  );
}

/** Why Continue has not left yet. A stop that is busy now may be free on arrival, so the driver can keep it. */
function OnwardNotice({ onward, saved, onGo }) {
  const { t } = useTranslation();
  const { outcome, levels, failure } = onward;
  const canKeep =
    ['failed', 'stopLost'].includes(outcome) &&
    saved.canFinish !== null &&
    saved.visits.every(visit => visit.stationId);
  const text = t(`watch.onward.${outcome}`, {
    level: formatPct(levels.chargePct),
    name: saved.visits[0]?.stop.name,
    reason: failure?.message,
  });
  return (
    <View aria-live="polite">
      <Notice icon="alert-outline" text={text} />
      {canKeep && (
        <ActionButton
          mode="text"
          onPress={() => onGo({ ...onward, itinerary: saved })}
        >
          {t('watch.onward.useSaved')}
        </ActionButton>
      )}
    </View>
  );
}

function NextLeg({ watching, guideThrough, leavePct }) {
  const { t } = useTranslation();
  const { current: watch } = watching;
  const { control, handleSubmit, formState } = useLevelForm(leavePct);
  // What the last Continue found, where that was not the stop on screen.
  const [onward, setOnward] = useState(null);
  const switching = useSwitching(watching, guideThrough);
  const scroller = useRef(null);
  const saved = itineraryLeft(watch);

  function go(leg) {
    watching.continueTrip(leg);
    guideThrough(leg.itinerary);
  }
  const submit = handleSubmit(async ({ levelPct }) => {
    if (onward?.itinerary) return go(onward);
    setOnward(null);
    const found = await watching.planOnward(levelPct);
    return found.outcome === 'asPlanned' ? go(found) : setOnward(found);
  });

  const footer = (
    <TripActions
      onStop={watching.stop}
      mode={watch.alertedAt ? 'outlined' : 'contained'}
      label={t(onward?.itinerary ? 'watch.onward.accept' : 'watch.continue')}
      loading={formState.isSubmitting}
      disabled={formState.isSubmitting}
      onPress={submit}
    />
  );
  return (
    <ScreenFrame footer={footer} scrollRef={scroller}>
      <PauseStatus watch={watch} leavePct={leavePct} />
      {hasArrived(watch) && (
        <ChargeLeft watch={watch} onCorrect={watching.correctCharge} />
      )}
      {watch.alertedAt ? (
        <Replacements watching={watching} switching={switching} />
      ) : null}
      <View style={styles.group}>
        <SectionTitle>
          {t(hasArrived(watch) ? 'watch.afterCharging' : 'watch.restOfTrip')}
        </SectionTitle>
        <LevelField
          control={control}
          label={t(`watch.level.${hasArrived(watch) ? 'leaving' : 'now'}`)}
          editable={!formState.isSubmitting}
          onChangeText={() => setOnward(null)}
          onSubmitEditing={submit}
        />
      </View>
      {onward && (
        <View
          onLayout={({ nativeEvent }) =>
            scroller.current?.scrollTo({ y: nativeEvent.layout.y - FIELD_DP })
          }
        >
          <OnwardNotice onward={onward} saved={saved} onGo={go} />
        </View>
      )}
      {onward?.nearest ? (
        <View style={styles.bleed}>
          {onward.nearest.map(station => (
            <NearestRow key={station.id} station={station} />
          ))}
        </View>
      ) : (
        <TripAhead watch={watch} itinerary={onward?.itinerary ?? saved} />
      )}
    </ScreenFrame>
  );
}

/** A trip whose watch has ended, on arrival or by the clock, and the way on. */
export function PausedTrip(props) {
  const { current: watch } = props.watching;
  // The car has been driven unwatched since the clock ended the watch, so its level is not known.
  const leavePct = hasArrived(watch) ? levelToLeaveWith(watch) : '';
  return <NextLeg key={leavePct} leavePct={leavePct} {...props} />;
}
