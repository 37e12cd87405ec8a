import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { favoriteSchema } from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { FormChoices } from '@/components/common/FormChoices';
import { FormField } from '@/components/common/FormField';
import { NotificationsOffNotice } from '@/components/common/NotificationsOffNotice';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useFavorite } from '@/hooks/useFavorites';
import { useNearbyChoices } from '@/hooks/useNearby';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatWon } from '@/utils/format';
import { fuelsSoldAt, fuelToShow } from '@/services/stations/wording';
import { termOptions } from '@/utils/termOptions';

const schema = favoriteSchema.pick(['nickname', 'fuelType', 'targetPrice']);

export function FavoriteFormScreen({
  navigation,
  route: {
    params: { station, focus },
  },
}) {
  const { t } = useTranslation();
  const { favorite, save } = useFavorite(station);
  const preferredFuel = useNearbyChoices().fuelType;
  const isFuel = station.kind === 'fuel';
  const {
    control,
    handleSubmit,
    watch,
    formState: { isDirty, dirtyFields },
  } = useSchemaForm(schema, {
    nickname: favorite?.nickname ?? '',
    ...(isFuel && {
      fuelType: fuelToShow(station, favorite?.fuelType ?? preferredFuel),
      targetPrice: String(favorite?.targetPrice ?? ''),
    }),
  });
  const finished = useRef(false);

  const submit = handleSubmit(
    async ({ nickname, fuelType, targetPrice = null }) => {
      finished.current = await save({
        ...(dirtyFields.nickname && { nickname: nickname || null }),
        // A target is a price of one fuel, so neither changes alone.
        ...((dirtyFields.fuelType || dirtyFields.targetPrice) && {
          fuelType,
          targetPrice,
        }),
      });
      if (finished.current) navigation.goBack();
    },
  );
  return (
    <ScreenFrame
      footer={<ActionButton onPress={submit}>{t('common.save')}</ActionButton>}
    >
      <Text variant="titleLarge">{station.name}</Text>
      <FormField
        control={control}
        name="nickname"
        label={t('favorites.nickname')}
        autoFocus={focus === 'nickname'}
      />
      {isFuel && (
        <>
          <FormChoices
            control={control}
            name="fuelType"
            label={t('favorites.fuel')}
            options={termOptions('fuelType', fuelsSoldAt(station))}
          />
          <FormField
            control={control}
            name="targetPrice"
            inputMode="numeric"
            label={t('favorites.targetPrice')}
            hint={t('favorites.targetHint', {
              price: formatWon(station.prices[watch('fuelType')]),
            })}
            autoFocus={focus === 'targetPrice'}
          />
          <NotificationsOffNotice />
        </>
      )}
      <DiscardGuard unsaved={isDirty} finished={finished} />
    </ScreenFrame>
  );
}
