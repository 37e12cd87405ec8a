import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/common/Badge';

/** Says that a station's or a stop's position is an estimate, if it is. */
export function ApproximateMark({ station }) {
  const { t } = useTranslation();
  if (!station.approximate) return null;
  return (
    <View style={styles.hugging}>
      <Badge
        icon="map-marker-question-outline"
        label={t('places.approximate')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ hugging: { flexDirection: 'row' } });
