import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { LinkRow } from '@/components/common/LinkRow';
import { ServerData } from '@/components/common/ServerData';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useInbox } from '@/hooks/useInbox';
import { itemFacts } from './itemFacts';

const ICONS = {
  notice: 'bullhorn-outline',
  event: 'calendar-star',
  coupon: 'ticket-percent-outline',
};

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, items } = useInbox();
  const renderItem = ({ item }) => (
    <LinkRow
      icon={ICONS[item.kind]}
      title={item.title}
      description={itemFacts(item)}
      onPress={() => navigation.navigate('InboxItem', { itemId: item.id })}
    />
  );
  return (
    <ScreenFrame scroll={false} padded={false} savedAt={query.savedAt}>
      <ServerData query={query}>
        {() =>
          items.length > 0 ? (
            <FlatList
              data={items}
              ItemSeparatorComponent={Divider}
              renderItem={renderItem}
            />
          ) : (
            <StateMessage
              icon="email-outline"
              title={t('inbox.emptyTitle')}
              text={t('inbox.emptyText')}
            />
          )
        }
      </ServerData>
    </ScreenFrame>
  );
}
