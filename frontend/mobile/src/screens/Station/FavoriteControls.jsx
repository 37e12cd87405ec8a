import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconAction } from '@/components/common/IconAction';
import { LinkRow } from '@/components/common/LinkRow';
import { NotificationsOffNotice } from '@/components/common/NotificationsOffNotice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useFavorite } from '@/hooks/useFavorites';
import { formatWon } from '@/utils/format';
import { Section } from './Section';
import { styles } from './styles';

/** Saves or removes the station. It asks first when a typed nickname or target would go too. */
export function FavoriteStar({ station }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { favorite, save, remove } = useFavorite(station);
  const [asking, setAsking] = useState(false);
  function toggle() {
    if (!favorite) save();
    else if (favorite.nickname || favorite.targetPrice) setAsking(true);
    else remove();
  }
  return (
    <>
      <IconAction
        icon={favorite ? 'star' : 'star-outline'}
        size={28}
        iconColor={colors.primary}
        label={t(favorite ? 'favorites.remove' : 'favorites.add')}
        onPress={toggle}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t('favorites.removeTitle')}
        text={t('favorites.removeText')}
        confirmLabel={t('favorites.removeConfirm')}
        onConfirm={() => {
          setAsking(false);
          remove();
        }}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

/** The nickname and the alert. Setting either makes the station a favorite. */
export function FavoriteSettings({ station }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { favorite, save } = useFavorite(station);
  const { nickname, fuelType, targetPrice, notifyFreeSlot } = favorite ?? {};
  const { id, kind, name, prices } = station;
  const edit = focus => () =>
    navigation.navigate('FavoriteForm', {
      station: { id, kind, name, prices },
      focus,
    });
  return (
    <Section title={t('favorites.settings')}>
      <View style={styles.bleed}>
        {kind === 'fuel' ? (
          <LinkRow
            title={t('favorites.targetAlert')}
            description={
              targetPrice
                ? t('favorites.target', {
                    fuel: t(`terms.fuelType.${fuelType}`),
                    price: formatWon(targetPrice),
                  })
                : t('favorites.notSet')
            }
            onPress={edit('targetPrice')}
          />
        ) : (
          <SwitchRow
            style={styles.inset}
            label={t('favorites.freeSlot')}
            description={t('favorites.freeSlotHint')}
            value={notifyFreeSlot}
            onChange={on => save({ notifyFreeSlot: on })}
          />
        )}
        <LinkRow
          title={t('favorites.nickname')}
          description={nickname || t('favorites.notSet')}
          onPress={edit('nickname')}
        />
      </View>
      <NotificationsOffNotice />
    </Section>
  );
}
