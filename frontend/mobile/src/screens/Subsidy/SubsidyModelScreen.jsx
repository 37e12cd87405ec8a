import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow } from '@/components/common/LinkRow';
import { SearchField } from '@/components/common/SearchField';
import { ServerData } from '@/components/common/ServerData';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useModelSearch } from '@/hooks/useCatalog';
import { useSubsidy } from '@/hooks/useSubsidy';
import { matchesSearch } from './regionList';
import { SearchResults } from './SearchResults';
import { styles } from './styles';

export function SubsidyModelScreen({ navigation }) {
  const { t } = useTranslation();
  const { lists, chooseModel } = useSubsidy();
  const [search, setSearch] = useState('');
  const { data: found } = useModelSearch(search, { subsidised: true });
  // Until the backend answers, and offline, the saved list is searched by its own spelling.
  const matching = models =>
    (search.trim() && found?.models) ||
    models.filter(({ maker, modelName }) =>
      matchesSearch(search, maker, modelName),
    );

  function choose(modelCode) {
    chooseModel(modelCode);
    navigation.goBack();
  }
  return (
    <ScreenFrame scroll={false} padded={false} savedAt={lists.savedAt}>
      <View style={styles.header}>
        <SearchField
          label={t('subsidy.searchModels')}
          value={search}
          onChange={setSearch}
        />
      </View>
      <ServerData query={lists}>
        {({ models }) => (
          <SearchResults
            data={matching(models)}
            keyExtractor={({ modelCode }) => modelCode}
            renderItem={({ item }) => (
              <LinkRow
                title={item.modelName}
                description={item.maker}
                onPress={() => choose(item.modelCode)}
              />
            )}
          />
        )}
      </ServerData>
    </ScreenFrame>
  );
}
