import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StationMap } from '@/device/StationMap';
import { useOrigin } from '@/hooks/useOrigin';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import { describePoint } from '@/services/planning/wording';
import { styles } from './styles';

const OPENING_SPAN = { latSpan: 0.5, lngSpan: 0.5 };

/** Fills the place picker's slot by a tap on the map. */
export function MapPointScreen({ navigation, route: { params: slot } }) {
  const { t } = useTranslation();
  const { origin: here } = useOrigin();
  const { placeIn, setPlace } = usePlanDraft();
  const [centre] = useState(placeIn(slot) ?? here);
  const [point, setPoint] = useState(null);
  const name = point && describePoint(t, point);
  const { end } = slot;
  const kind = end === 'origin' ? end : 'destination';

  function confirm() {
    setPlace(slot, { name, ...point });
    // Past the picker too.
    navigation.pop(2);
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
          point ? [{ id: end, kind, ...point, accessibilityLabel: name }] : []
        }
        onPress={setPoint}
      />
    </ScreenFrame>
  );
}
