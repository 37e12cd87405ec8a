import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ALERT_TYPES } from '#rules';
import { Caption } from '@/components/common/Caption';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { NotificationsOffNotice } from '@/components/common/NotificationsOffNotice';
import { NotSubscribedNotice } from '@/components/common/NotSubscribedNotice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useAlertPrefs } from '@/hooks/useAlerts';

const MODES = ['sound', 'vibrate', 'silent'];

export function AlertSettingsScreen() {
  const { t } = useTranslation();
  const { mode, chooseMode, isOn, switchType } = useAlertPrefs();
  return (
    <ScreenFrame>
      <NotificationsOffNotice />
      <NotSubscribedNotice />
      <ChoiceChips
        label={t('alerts.modeLabel')}
        options={MODES.map(value => ({
          value,
          label: t(`alerts.modes.${value}`),
        }))}
        value={mode}
        onChange={chooseMode}
      />
      <View>
        <Text variant="titleSmall" role="heading">
          {t('alerts.typesLabel')}
        </Text>
        {Object.keys(ALERT_TYPES).map(type => (
          <SwitchRow
            key={type}
            label={t(`alerts.${type}.label`)}
            value={isOn(type)}
            onChange={on => switchType(type, on)}
          />
        ))}
      </View>
      <Caption>{t('alerts.settingsNote')}</Caption>
    </ScreenFrame>
  );
}
