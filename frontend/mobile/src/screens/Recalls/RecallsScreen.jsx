import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { Notice } from '@/components/common/Notice';
import { NotSubscribedNotice } from '@/components/common/NotSubscribedNotice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ServerData } from '@/components/common/ServerData';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useRecalls } from '@/hooks/useRecalls';
import { useVehicles } from '@/hooks/useVehicles';
import { AlertedRecall, MissingRecallNotice } from './AlertedRecall';
import { RecallItem } from './RecallItem';
import { styles } from './styles';

/** The recall list holds only recalled models, so a typed name that it lacks may just be spelled another way. */
function NoRecalls({ vehicle: { id, modelCode, modelName }, navigation }) {
  const { t } = useTranslation();
  if (modelCode)
    return (
      <StateMessage
        icon="car-search-outline"
        title={t('recalls.noneTitle')}
        text={t('recalls.noneText')}
      />
    );
  return (
    <StateMessage
      icon="car-search-outline"
      title={t('recalls.unmatchedTitle', { name: modelName })}
      text={t('recalls.unmatchedText')}
      action={{
        label: t('recalls.editVehicle'),
        onPress: () => navigation.navigate('VehicleForm', { vehicleId: id }),
      }}
    />
  );
}

function VehicleRecalls({
  vehicle,
  vehicles,
  alertedId,
  isBrowsing,
  navigation,
}) {
  const { t } = useTranslation();
  const { query, recalls, earlierModel, restore, mark } = useRecalls(vehicle);
  const [unfolded, setUnfolded] = useState(false);
  // A row stays in its section while the driver steps through its statuses.
  const [ledById, setLedById] = useState({});
  const leads = ({ id, mayApply, status }) =>
    ledById[id] ?? (mayApply || id === alertedId || status === 'affected');
  const leading = recalls
    .filter(leads)
    .sort((one, other) => (other.id === alertedId) - (one.id === alertedId));
  const others = recalls.filter(recall => !leads(recall));
  const sections = [
    { key: 'leading', data: leading },
    { key: 'others', data: unfolded ? others : [] },
  ];

  const fold = others.length > 0 && (
    <View style={styles.section}>
      {leading.length === 0 && (
        <Text variant="bodyLarge">{t('recalls.noneApplies')}</Text>
      )}
      <ActionButton
        mode="outlined"
        icon={unfolded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
      >
        {t('recalls.others', { count: others.length })}
      </ActionButton>
    </View>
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
          onChange={vehicleId =>
            navigation.setParams({ vehicleId, isBrowsing: true })
          }
        />
      )}
      <SectionTitle>{`${vehicle.modelName} · ${vehicle.year}`}</SectionTitle>
      {alertedId &&
        !isBrowsing &&
        !recalls.some(({ id }) => id === alertedId) && (
          <MissingRecallNotice query={query} />
        )}
      <Notice icon="wrench-outline" text={t('recalls.free')} />
      <NotSubscribedNotice />
      {earlierModel && (
        <Notice
          icon="history"
          text={t('recalls.setAside', { name: earlierModel })}
          action={{ label: t('recalls.restore'), onPress: restore }}
        />
      )}
      {leading.length > 0 && <Caption>{t('recalls.howTo')}</Caption>}
    </View>
  );
  return (
    <ScreenFrame scroll={false} padded={false} savedAt={query.savedAt}>
      <SectionList
        sections={recalls.length > 0 ? sections : []}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.growing}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <ServerData query={query}>
            {() => <NoRecalls vehicle={vehicle} navigation={navigation} />}
          </ServerData>
        }
        ItemSeparatorComponent={Divider}
        renderSectionHeader={({ section }) =>
          (section.key === 'others' && fold) || null
        }
        renderItem={({ item }) => (
          <RecallItem
            recall={item}
            alerted={item.id === alertedId}
            onMark={status => {
              setLedById({ ...ledById, [item.id]: leads(item) });
              mark(item.id, status);
            }}
          />
        )}
      />
    </ScreenFrame>
  );
}

/** An alert gives its `recallId`, the `car` that it names, and that car's `vehicleId` if it is on this phone. */
export function RecallsScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { vehicles, active } = useVehicles();
  const named = vehicles.find(({ id }) => id === params.vehicleId);
  if (params.car && !named && !params.isBrowsing) {
    const namesake = vehicles.find(
      ({ modelName }) => modelName === params.car.modelName,
    );
    return (
      <AlertedRecall
        car={params.car}
        recallId={params.recallId}
        onShowOwn={() =>
          navigation.setParams({ vehicleId: namesake?.id, isBrowsing: true })
        }
      />
    );
  }
  const vehicle = named ?? active;
  if (vehicle)
    return (
      <VehicleRecalls
        key={vehicle.id}
        vehicle={vehicle}
        vehicles={vehicles}
        alertedId={params.recallId}
        isBrowsing={params.isBrowsing}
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
