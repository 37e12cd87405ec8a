import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { LinkRow } from '@/components/common/LinkRow';
import { ServerData } from '@/components/common/ServerData';
import { formatWon } from '@/utils/format';
import { styles } from './styles';

function Sum({ amount }) {
  const { t } = useTranslation();
  if (!amount) return <Caption>{t('subsidy.noAmount')}</Caption>;
  return ['national', 'local', 'total'].map(part => (
    <View key={part} style={styles.line}>
      <Text variant="bodyLarge">{t(`subsidy.${part}`)}</Text>
      <Text variant={part === 'total' ? 'titleLarge' : 'bodyLarge'}>
        {formatWon(amount[`${part}Won`])}
      </Text>
    </View>
  ));
}

/** The chosen model, and national + local = total for it in `region`. */
export function ModelAmount({
  subsidy: { model, amounts, amountsQuery },
  region,
  onPick,
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.block}>
      <View style={styles.edgeToEdge}>
        <LinkRow
          title={model?.modelName ?? t('subsidy.chooseModel')}
          description={model?.maker}
          onPress={onPick}
        />
      </View>
      {model && region && (
        <ServerData query={amountsQuery}>
          {() => <Sum amount={amounts.get(region.regionCode)} />}
        </ServerData>
      )}
    </View>
  );
}
