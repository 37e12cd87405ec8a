import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '@/components/common/Caption';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { formatPct } from '@/services/planning/wording';
import { styles } from './styles';

/** A choice among `figures`, in which null reads as `unset`. */
export function FigureChoice({
  name,
  figures,
  unset,
  format = formatPct,
  ...props
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.group}>
      <ChoiceChips
        label={t(`plan.options.${name}`)}
        options={figures.map(value => ({
          value,
          label: value === null ? unset : format(value),
        }))}
        {...props}
      />
      <Caption variant="bodySmall">{t(`plan.options.hints.${name}`)}</Caption>
    </View>
  );
}
