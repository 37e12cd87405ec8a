import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Barcode from 'react-native-barcode-svg';
import { Text, useTheme } from 'react-native-paper';
import { BARCODE_COLORS, SPACE } from '@/config/theme';
import { useFullBrightness } from '@/hooks/useFullBrightness';
import { QUIET_ZONE, styles } from './styles';

export function CouponBarcode({ value }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  useFullBrightness();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('inbox.barcode', { value })}
      style={[
        styles.paper,
        { backgroundColor: BARCODE_COLORS.paper, borderColor: colors.outline },
      ]}
    >
      {/* React 19 ignores this library's default props, so each is given. */}
      <Barcode
        value={value}
        format="CODE128"
        singleBarWidth={2}
        maxWidth={width - 2 * (SPACE.md + QUIET_ZONE)}
        height={112}
        lineColor={BARCODE_COLORS.ink}
        backgroundColor={BARCODE_COLORS.paper}
      />
      <Text
        variant="titleMedium"
        selectable
        style={{ color: BARCODE_COLORS.ink }}
      >
        {value}
      </Text>
    </View>
  );
}
