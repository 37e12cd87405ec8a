import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkRow } from '@/components/common/LinkRow';
import { SearchField } from '@/components/common/SearchField';
import { ServerData } from '@/components/common/ServerData';
import { StateMessage } from '@/components/common/StateMessage';
import { regionNameIn, REGIONS } from '@/config/regions';
import { SPACE } from '@/config/theme';
import { usePlaceSearch } from '@/hooks/useCatalog';
import { useSettings } from '@/hooks/useSettings';

/** Sets where to search when there is no position: a main city, or any place found by name. */
export function RegionPicker({ onPicked }) {
  const { t, i18n } = useTranslation();
  const { change } = useSettings();
  const [text, setText] = useState('');
  const search = usePlaceSearch(text);

  const rows = places =>
    places.map(({ name, englishName, region, lat, lng }) => (
      <LinkRow
        key={`${name},${lat},${lng}`}
        title={regionNameIn(i18n.language, { name, englishName })}
        description={region}
        onPress={() => {
          change({ region: { name, englishName, lat, lng } });
          onPicked();
        }}
      />
    ));
  return (
    <>
      <SearchField label={t('region.search')} value={text} onChange={setText} />
      <View style={styles.bleed}>
        {text.trim() ? (
          <ServerData query={search}>
            {({ places }) =>
              places.length > 0 ? (
                rows(places)
              ) : (
                <StateMessage
                  title={t('region.noMatch')}
                  text={t('region.noMatchHint')}
                />
              )
            }
          </ServerData>
        ) : (
          rows(REGIONS)
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ bleed: { marginHorizontal: -SPACE.md } });
