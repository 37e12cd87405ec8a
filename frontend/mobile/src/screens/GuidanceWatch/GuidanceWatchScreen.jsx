import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { NavigationAppChooser } from '@/components/common/NavigationAppChooser';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useNavigationHandOff } from '@/hooks/useNavigationHandOff';
import { useWatch } from '@/hooks/useWatch';
import { formatTime } from '@/utils/format';
import { WATCH_LIFETIME_MS } from '@/services/guidance/rules';
import { ChargeLeft } from './ChargeLeft';
import { LiveCount } from './LiveCount';

import { Replacements } from './Replacements';
import { styles } from './styles';
import { WatchMap } from './WatchMap';
import { WatchNotices } from './WatchNotices';

function RunningWatch({ watching, navigateTo }) {
  const { t } = useTranslation();
  const { current: watch, reading, replacements } = watching;
  const isAlerted = watch.state === 'alerted';
  const guideThrough = stops =>
    navigateTo({ stops, destination: watch.request.destination });
  function switchTo(choice) {
    watching.switchTo(choice);
    return guideThrough([choice.stop]);
  }

  const footer = (
    <View style={styles.actions}>
      <ActionButton mode="outlined" onPress={watching.stop}>
        {t('watch.stop')}
      </ActionButton>
      <ActionButton
        mode={isAlerted ? 'outlined' : 'contained'}
        style={styles.fill}
        onPress={() => guideThrough([watch.stop, ...watch.furtherStops])}
      >
        {t(isAlerted ? 'watch.goAnyway' : 'watch.navigate')}
      </ActionButton>
    </View>
  );
  return (
    <ScreenFrame footer={footer}>
      <LiveCount watch={watch} reading={reading} />
      <ChargeLeft watch={watch} onCorrect={watching.correctCharge} />
      {isAlerted ? (
        <Replacements
          {...replacements}
          hasPosition={Boolean(watch.position)}
          onSwitch={switchTo}
          onRetry={watching.searchAgain}
        />
      ) : (
        <>
          <WatchNotices watch={watch} />
          <WatchMap watch={watch} />
        </>
      )}

      <Caption variant="bodySmall">
        {t('watch.explained', {
          time: formatTime(watch.startedAt + WATCH_LIFETIME_MS),
        })}
      </Caption>
    </ScreenFrame>
  );
}

function NoWatch({ watch, onPlan }) {
  const { t } = useTranslation();
  const reason = watch?.endedBy ?? 'none';
  return (
    <ScreenFrame>
      <StateMessage
        icon={reason === 'arrived' ? 'map-marker-check-outline' : 'ev-station'}
        title={t(`watch.ended.${reason}.title`)}
        text={t(`watch.ended.${reason}.text`, { name: watch?.stop.name })}
        action={{ label: t('watch.plan'), onPress: onPlan }}
      />
    </ScreenFrame>
  );
}

export function GuidanceWatchScreen({ navigation }) {
  const watching = useWatch();
  const { navigateTo, chooser } = useNavigationHandOff();
  const { current } = watching;
  return (
    <>
      {current && current.state !== 'ended' ? (
        <RunningWatch watching={watching} navigateTo={navigateTo} />
      ) : (
        <NoWatch
          watch={current}
          onPlan={() => navigation.popTo('Tabs', { screen: 'RoutePlan' })}
        />
      )}
      <NavigationAppChooser {...chooser} />
    </>
  );
}
