import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { useOffline } from '@/hooks/useOffline';
import { useVehicles } from '@/hooks/useVehicles';
import { styles } from './styles';

/** Opens the place picker over Route Plan's form, which is where a chosen place lands. */
export function DestinationSearch() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const offline = useOffline();
  const { active } = useVehicles();
  function open() {
    navigation.navigate('RoutePlan');
    // Otherwise Route Plan says what it lacks.
    if (active && !offline)
      navigation.navigate('PlacePicker', { end: 'destination' });
  }
  return (
    <ActionButton
      mode="outlined"
      icon="magnify"
      buttonColor={colors.surface}
      textColor={colors.onSurface}
      contentStyle={styles.fromStart}
      onPress={open}
    >
      {t('home.whereTo')}
    </ActionButton>
  );
}
