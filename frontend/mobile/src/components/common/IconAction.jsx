import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { TOUCH_TARGET } from '@/config/theme';
import { useSinglePress } from '@/hooks/useSinglePress';

/** An icon button with a name and a thumb-sized target. */
export const IconAction = ({ label, style, onPress, ...props }) => (
  <IconButton
    accessibilityLabel={label}
    style={[styles.target, style]}
    onPress={useSinglePress(onPress)}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    margin: 0,
  },
});
