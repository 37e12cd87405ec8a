import dayjs from 'dayjs';
import { useTheme } from 'react-native-paper';
import { FONTS, SPACE, TOUCH_TARGET } from '@/config/theme';

const asInput = time => dayjs(time).format('YYYY-MM-DDTHH:mm');

export function DateTimeField({ label, value, earliest, onChange }) {
  const { colors, dark } = useTheme();
  const look = {
    minHeight: TOUCH_TARGET,
    padding: `0 ${SPACE.md}px`,
    border: `1px solid ${colors.outline}`,
    borderRadius: SPACE.sm,
    background: 'none',
    color: colors.onSurface,
    colorScheme: dark ? 'dark' : 'light',
    font: `16px ${FONTS.regular}`,
  };
  return (
    <input
      type="datetime-local"
      aria-label={label}
      min={asInput(earliest)}
      defaultValue={asInput(value)}
      onChange={({ target }) =>
        target.value && onChange(dayjs(target.value).valueOf())
      }
      style={look}
    />
  );
}
