import { StyleSheet } from 'react-native';
import { List } from 'react-native-paper';
import { SPACE } from '@/config/theme';
import { useSinglePress } from '@/hooks/useSinglePress';

/** A list row that opens another screen. */
export const LinkRow = ({ icon, title, onPress, ...props }) => (
  <List.Item
    role="button"
    title={title}
    titleNumberOfLines={2}
    accessibilityLabel={[title, props.description].filter(Boolean).join(', ')}
    left={icon && (iconProps => <List.Icon {...iconProps} icon={icon} />)}
    right={iconProps => <List.Icon {...iconProps} icon="chevron-right" />}
    style={styles.row}
    onPress={useSinglePress(onPress)}
    {...props}
  />
);

const styles = StyleSheet.create({ row: { paddingRight: SPACE.md } });
