import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { Notice } from '@/components/common/Notice';
import { SearchField } from '@/components/common/SearchField';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ServerData } from '@/components/common/ServerData';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useSubsidy } from '@/hooks/useSubsidy';
import { ModelAmount } from './ModelAmount';
import { listRegions } from './regionList';
import { RegionRow } from './RegionRow';
import { RegionSummary } from './RegionSummary';
import { SearchResults } from './SearchResults';
import { styles } from './styles';

function Regions({ regions, subsidy, navigation, shownCode }) {
  const { t } = useTranslation();
  const list = useRef();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState('region');
  const { model, amounts, myRegionCode } = subsidy;
  const region = regions.find(
    ({ regionCode }) => regionCode === (shownCode ?? myRegionCode),
  );
  const orders = ['region', 'remaining', ...(model ? ['total'] : [])];

  function show(regionCode) {
    if (!myRegionCode) subsidy.chooseMyRegion(regionCode);
    navigation.setParams({ regionCode });
    setSearch('');
    Keyboard.dismiss();
    list.current.scrollToOffset({ offset: 0 });
  }

  const header = (
    <View style={styles.header}>
      {region ? (
        <RegionSummary
          region={region}
          subsidy={subsidy}
          onShowMine={() => show(myRegionCode)}
        />
      ) : (
        <Notice icon="map-marker-outline" text={t('subsidy.chooseRegion')} />
      )}
      <Divider />
      <ModelAmount
        subsidy={subsidy}
        region={region}
        onPick={() => navigation.navigate('SubsidyModel')}
      />
      <Divider />
      <SectionTitle>
        {t('subsidy.compare', { count: regions.length })}
      </SectionTitle>
      <SearchField
        label={t('subsidy.searchRegions')}
        value={search}
        onChange={setSearch}
      />
      <ChoiceChips
        options={orders.map(value => ({
          value,
          label: t(`subsidy.order.${value}`),
        }))}
        value={order}
        onChange={setOrder}
      />
    </View>
  );
  return (
    <SearchResults
      ref={list}
      data={listRegions(regions, { search, order, amounts })}
      keyExtractor={({ regionCode }) => regionCode}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <RegionRow
          region={item}
          amount={amounts?.get(item.regionCode)}
          onPress={() => show(item.regionCode)}
        />
      )}
    />
  );
}

export function SubsidyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const subsidy = useSubsidy();
  return (
    <ScreenFrame scroll={false} padded={false} savedAt={subsidy.lists.savedAt}>
      <ServerData query={subsidy.lists}>
        {({ regions }) =>
          regions.length > 0 ? (
            <Regions
              regions={regions}
              subsidy={subsidy}
              navigation={navigation}
              shownCode={route.params?.regionCode}
            />
          ) : (
            <StateMessage
              icon="cash-multiple"
              title={t('subsidy.emptyTitle')}
              text={t('subsidy.emptyText')}
            />
          )
        }
      </ServerData>
    </ScreenFrame>
  );
}
