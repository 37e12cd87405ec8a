import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { TOUCH_TARGET } from '@/config/theme';

export const ActionButton = ({
  mode = 'contained',
  contentStyle,
  ...props
}) => (
  <Button
    mode={mode}
    contentStyle={[styles.content, contentStyle]}
    {...props}
  />
);

const styles = StyleSheet.create({ content: { minHeight: TOUCH_TARGET } });
