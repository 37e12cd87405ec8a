import { useTranslation } from 'react-i18next';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useVehicles } from '@/hooks/useVehicles';
import { TripForm } from './TripForm';

export function RoutePlanScreen({ navigation }) {
  const { t } = useTranslation();
  const { active } = useVehicles();
  // A level belongs to one car, so another car gets an empty form.
  if (active) return <TripForm key={active.id} vehicle={active} />;
  return (
    <ScreenFrame topInset>
      <StateMessage
        icon="car-outline"
        title={t('plan.noVehicle')}
        text={t('plan.noVehicleText')}
        action={{
          label: t('vehicles.add'),
          onPress: () => navigation.navigate('VehicleForm'),
        }}
      />
    </ScreenFrame>
  );
}
