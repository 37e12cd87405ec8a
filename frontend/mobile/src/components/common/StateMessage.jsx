import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { SPACE } from '@/config/theme';
import { ActionButton } from './ActionButton';
import { Caption } from './Caption';

/** An empty or failed state, with what to do next. */
export function StateMessage({ icon, title, text, action }) {
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      {icon && <Icon source={icon} size={40} color={colors.outline} />}
      <Text variant="titleMedium" style={styles.centred}>
        {title}
      </Text>
      {text ? <Caption style={styles.centred}>{text}</Caption> : null}
      {action && (
        <ActionButton
          mode="outlined"
          style={styles.action}
          onPress={action.onPress}
        >
          {action.label}
        </ActionButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  centred: { textAlign: 'center' },
  action: { marginTop: SPACE.sm },
});
