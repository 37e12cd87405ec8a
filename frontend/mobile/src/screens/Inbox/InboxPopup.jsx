import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { Text, useTheme } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { useReadAlerts } from '@/hooks/useAlerts';
import { useInbox } from '@/hooks/useInbox';
import { useSinglePress } from '@/hooks/useSinglePress';
import { itemFacts } from './itemFacts';
import { styles } from './styles';

/** Shows each popup in turn over the screen that holds it, and over no other: never during guidance. */
export function InboxPopup() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { popup, closePopup } = useInbox();
  useReadAlerts('inbox', popup?.id);
  const close = () => closePopup(popup.id);
  const closeOnce = useSinglePress(close);
  if (!popup || !focused) return null;

  function viewCoupon() {
    close();
    navigation.navigate('InboxItem', { itemId: popup.id });
  }
  return (
    <Modal
      isVisible
      animationIn="fadeIn"
      backdropOpacity={0.5}
      onBackdropPress={closeOnce}
      onBackButtonPress={close}
    >
      <View
        style={[styles.popup, { backgroundColor: colors.elevation.level3 }]}
      >
        <ScrollView contentContainerStyle={styles.popupText}>
          <Caption>{itemFacts(popup)}</Caption>
          <Text variant="titleLarge" role="heading">
            {popup.title}
          </Text>
          <Text variant="bodyLarge">{popup.body}</Text>
        </ScrollView>
        {popup.barcode && (
          <ActionButton onPress={viewCoupon}>{t('inbox.view')}</ActionButton>
        )}
        <View style={styles.popupActions}>
          <ActionButton
            mode="text"
            onPress={() => closePopup(popup.id, { forGood: true })}
          >
            {t('inbox.neverAgain')}
          </ActionButton>
          <ActionButton mode="text" onPress={close}>
            {t('common.close')}
          </ActionButton>
        </View>
      </View>
    </Modal>
  );
}
