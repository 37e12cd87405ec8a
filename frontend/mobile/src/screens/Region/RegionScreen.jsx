import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Notice } from '@/components/common/Notice';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useOrigin } from '@/hooks/useOrigin';
import { RegionPicker } from './RegionPicker';

export function RegionScreen({ navigation }) {
  const { t } = useTranslation();
  const { permission, locating, refresh } = useOrigin();
  const [hasFailed, setHasFailed] = useState(false);

  async function tryLocation() {
    const { position } = await refresh({ ask: true });
    if (position) navigation.goBack();
    else setHasFailed(true);
  }
  const opensSettings = permission === 'denied' && Platform.OS !== 'web';
  return (
    <ScreenFrame>
      <ActionButton
        mode="outlined"
        icon="crosshairs-gps"
        loading={locating}
        onPress={tryLocation}
      >
        {t('region.useLocation')}
      </ActionButton>
      {hasFailed && (
        <Notice
          text={t(`region.why.${permission}`)}
          action={
            opensSettings && {
              label: t('region.openSettings'),
              onPress: () => Linking.openSettings(),
            }
          }
        />
      )}
      <RegionPicker onPicked={navigation.goBack} />
    </ScreenFrame>
  );
}
