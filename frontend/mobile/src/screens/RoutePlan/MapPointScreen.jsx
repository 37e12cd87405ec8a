import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StationMap } from '@/device/StationMap';
import { useOrigin } from '@/hooks/useOrigin';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import { styles } from './styles';

const OPENING_SPAN = { latSpan: 0.5, lngSpan: 0.5 };

/** Chooses one `end` of the trip by a tap on the map. */
export function MapPointScreen({
  navigation,
  route: {
    params: { end },
  },
}) {
  const { t } = useTranslation();
  const { origin: here } = useOrigin();
  const { draft, change } = usePlanDraft();
  const [centre] = useState(draft[end] ?? here);
  const [point, setPoint] = useState(null);
  const name =
    point &&
    t('plan.picker.point', {
      position: `${point.lat.toFixed(3)}, ${point.lng.toFixed(3)}`,
    });

  function confirm() {
    change({ [end]: { name, ...point } });
    navigation.popTo('Tabs');
  }

  const footer = (
    <>
      <Caption style={styles.centred}>
        {name ?? t('plan.picker.tapMap')}
      </Caption>
      <ActionButton disabled={!point} onPress={confirm}>
        {t(`plan.picker.use.${end}`)}
      </ActionButton>
    </>
  );
  return (
    <ScreenFrame scroll={false} padded={false} footer={footer}>
      <StationMap
        style={styles.fill}
        accessibilityLabel={t('plan.picker.tapMap')}
        region={centre ? { ...centre, ...OPENING_SPAN } : undefined}
        markers={
          point
            ? [{ id: end, kind: end, ...point, accessibilityLabel: name }]
            : []
        }
        onPress={setPoint}
      />
    </ScreenFrame>
  );
}
