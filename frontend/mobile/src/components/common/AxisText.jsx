import { useTheme } from 'react-native-paper';
import { Text } from 'react-native-svg';
import { FONTS } from '@/config/theme';

export function AxisText(props) {
  const { colors } = useTheme();
  return (
    <Text
      fontFamily={FONTS.medium}
      fontSize={11}
      fill={colors.onSurfaceVariant}
      textAnchor="middle"
      {...props}
    />
  );
}
