import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { formatTime } from '@/utils/format';

/** The phone's own picker of a date and time from `earliest` on, in epoch ms. */
export function DateTimeField({ label, value, earliest, onChange }) {
  const { i18n } = useTranslation();
  const { colors, dark } = useTheme();
  const settings = { value: new Date(value), minimumDate: new Date(earliest) };
  const onValueChange = (_event, date) => onChange(date.getTime());
  if (Platform.OS === 'ios')
    return (
      <DateTimePicker
        {...settings}
        mode="datetime"
        accessibilityLabel={label}
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={onValueChange}
        style={styles.hugging}
      />
    );

  // Android has one dialog for the day and another for the time.
  const askForTime = (_event, day) =>
    DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange });
  const askForDay = () =>
    DateTimePickerAndroid.open({
      ...settings,
      mode: 'date',
      onValueChange: askForTime,
    });
  return (
    <ActionButton
      mode="outlined"
      icon="calendar-clock"
      accessibilityLabel={`${label}: ${formatTime(value)}`}
      onPress={askForDay}
      style={styles.hugging}
    >
      {formatTime(value)}
    </ActionButton>
  );
}

const styles = StyleSheet.create({ hugging: { alignSelf: 'flex-start' } });
