import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ServerData } from '@/components/common/ServerData';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useAlertedRecall } from '@/hooks/useRecalls';
import { joinFacts } from '@/utils/format';
import { RecallItem } from './RecallItem';
import { styles } from './styles';

/** Says why a list that has loaded lacks the recall of the alert that opened it. */
export function MissingRecallNotice({ query: { data, refreshing, savedAt } }) {
  const { t } = useTranslation();
  if (!data || refreshing) return null;
  return (
    <Notice
      text={t(savedAt ? 'recalls.alertNotSaved' : 'recalls.alertNotListed')}
    />
  );
}

/** The recall of an alert for a `car` that is on another phone, or has been edited or deleted. */
export function AlertedRecall({ car, recallId, onShowOwn }) {
  const { t } = useTranslation();
  const { query, recall } = useAlertedRecall(car, recallId);
  return (
    <ScreenFrame padded={false} savedAt={query.savedAt}>
      <View style={styles.section}>
        <SectionTitle>{joinFacts(car.modelName, car.year)}</SectionTitle>
        <Notice
          icon="car-outline"
          text={t('recalls.otherCar')}
          action={{ label: t('recalls.ownVehicles'), onPress: onShowOwn }}
        />
        {recall ? (
          <Notice icon="wrench-outline" text={t('recalls.free')} />
        ) : (
          <MissingRecallNotice query={query} />
        )}
      </View>
      <ServerData query={query}>
        {() => recall && <RecallItem alerted recall={recall} />}
      </ServerData>
    </ScreenFrame>
  );
}
