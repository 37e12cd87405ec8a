import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { TOUCH_TARGET } from '@/config/theme';
import { useSinglePress } from '@/hooks/useSinglePress';

export const ActionButton = ({
  mode = 'contained',
  contentStyle,
  onPress,
  ...props
}) => (
  <Button
    mode={mode}
    contentStyle={[styles.content, contentStyle]}
    onPress={useSinglePress(onPress)}
    {...props}
  />
);

const styles = StyleSheet.create({ content: { minHeight: TOUCH_TARGET } });
