import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ServerData } from '@/components/common/ServerData';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useRecalls } from '@/hooks/useRecalls';
import { useVehicles } from '@/hooks/useVehicles';
import { RecallItem } from './RecallItem';
import { styles } from './styles';

function VehicleRecalls({ vehicle, vehicles, alertedId, navigation }) {
  const { t } = useTranslation();
  const { query, statusOf, advance } = useRecalls(vehicle);
  const recalls = [...(query.data?.recalls ?? [])].sort(
    (first, second) => (second.id === alertedId) - (first.id === alertedId),
  );

  const header = (
    <View style={styles.section}>
      {vehicles.length > 1 && (
        <ChoiceChips
          options={vehicles.map(({ id, nickname }) => ({
            value: id,
            label: nickname,
          }))}
          value={vehicle.id}
          onChange={vehicleId => navigation.setParams({ vehicleId })}
        />
      )}
      <SectionTitle>{`${vehicle.modelName} · ${vehicle.year}`}</SectionTitle>
      <Notice icon="wrench-outline" text={t('recalls.free')} />
      {recalls.length > 0 && <Caption>{t('recalls.howTo')}</Caption>}
    </View>
  );
  // The list holds only recalled models, so a name that it lacks may just be spelled another way.
  const unmatched = () => (
    <StateMessage
      icon="car-search-outline"
      title={t('recalls.unmatchedTitle', { name: vehicle.modelName })}
      text={t('recalls.unmatchedText')}
      action={{
        label: t('recalls.editVehicle'),
        onPress: () =>
          navigation.navigate('VehicleForm', { vehicleId: vehicle.id }),
      }}
    />
  );
  return (
    <ScreenFrame scroll={false} padded={false} savedAt={query.savedAt}>
      <FlatList
        data={recalls}
        contentContainerStyle={styles.growing}
        ListHeaderComponent={header}
        ListEmptyComponent={<ServerData query={query}>{unmatched}</ServerData>}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <RecallItem
            recall={item}
            alerted={item.id === alertedId}
            status={statusOf(item.id)}
            onAdvance={() => advance(item.id)}
          />
        )}
      />
    </ScreenFrame>
  );
}

export function RecallsScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { vehicles, active } = useVehicles();
  const vehicle =
    vehicles.find(({ id }) => id === params.vehicleId) ??
    vehicles.find(({ modelName }) => modelName === params.modelName) ??
    active;
  if (vehicle)
    return (
      <VehicleRecalls
        vehicle={vehicle}
        vehicles={vehicles}
        alertedId={params.recallId}
        navigation={navigation}
      />
    );
  return (
    <ScreenFrame>
      <StateMessage
        icon="car-outline"
        title={t('recalls.noVehicleTitle')}
        text={t('recalls.noVehicleText')}
        action={{
          label: t('recalls.addVehicle'),
          onPress: () => navigation.navigate('VehicleForm'),
        }}
      />
    </ScreenFrame>
  );
}
