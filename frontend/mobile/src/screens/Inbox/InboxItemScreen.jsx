import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ServerData } from '@/components/common/ServerData';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useReadAlerts } from '@/hooks/useAlerts';
import { useInbox } from '@/hooks/useInbox';
import { formatTime } from '@/utils/format';
import { CouponBarcode } from './CouponBarcode';
import { itemFacts } from './itemFacts';

function Item({ item, onRemove }) {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  useReadAlerts('inbox', item.id);
  return (
    <>
      <Caption>{itemFacts(item)}</Caption>
      <Text variant="titleLarge" role="heading">
        {item.title}
      </Text>
      {item.barcode && <CouponBarcode value={item.barcode} />}
      {item.expiresAt && (
        <Text variant="titleSmall">
          {t('inbox.validUntil', { time: formatTime(item.expiresAt) })}
        </Text>
      )}
      <Text variant="bodyLarge" selectable>
        {item.body}
      </Text>
      <ActionButton mode="text" onPress={() => setConfirming(true)}>
        {t('inbox.remove')}
      </ActionButton>
      <ConfirmDialog
        destructive
        visible={confirming}
        title={t('inbox.removeTitle')}
        text={t('inbox.removeText')}
        confirmLabel={t('common.delete')}
        onConfirm={onRemove}
        onDismiss={() => setConfirming(false)}
      />
    </>
  );
}

export function InboxItemScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, items, dismiss } = useInbox();
  const item = items.find(({ id }) => id === route.params.itemId);

  function remove() {
    navigation.goBack();
    dismiss(item.id);
  }
  // An item that an alert has just announced may be missing only because the list is still loading.
  const missing = {
    ...query,
    data: query.refreshing || query.error ? undefined : query.data,
  };
  return (
    <ScreenFrame savedAt={query.savedAt}>
      {item ? (
        <Item item={item} onRemove={remove} />
      ) : (
        <ServerData query={missing}>
          {() => (
            <StateMessage
              icon="email-remove-outline"
              title={t('inbox.goneTitle')}
              text={t('inbox.goneText')}
              action={{
                label: t('inbox.openInbox'),
                onPress: () => navigation.popTo('Inbox'),
              }}
            />
          )}
        </ServerData>
      )}
    </ScreenFrame>
  );
}
