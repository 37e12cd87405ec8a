import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { SPACE } from '@/config/theme';
import { ApproximateMark } from './ApproximateMark';

export function StationBadges({ station }) {
  const { qualityCertified, sanctionListed, approximate } = station;
  const { t } = useTranslation();
  if (!qualityCertified && !sanctionListed && !approximate) return null;
  return (
    <View style={styles.badges}>
      {sanctionListed && (
        <Badge tone="bad" icon="alert" label={t('station.sanctioned')} />
      )}
      {qualityCertified && (
        <Badge
          tone="good"
          icon="check-decagram"
          label={t('station.certified')}
        />
      )}
      <ApproximateMark station={station} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    marginTop: 2,
  },
});
