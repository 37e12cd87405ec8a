import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useReadAlerts } from '@/hooks/useAlerts';
import { formatDate, joinFacts } from '@/utils/format';
import { styles } from './styles';

// Paper's DataTable cuts each cell to one line, and model names are long.
const TableRow = ({ cells, Cell }) => (
  <View role="row" style={styles.tableRow}>
    {cells.map((text, index) => (
      <Cell
        key={index}
        role="cell"
        variant="bodyMedium"
        style={index === 0 ? styles.nameCell : styles.dateCell}
      >
        {text}
      </Cell>
    ))}
  </View>
);

function ProductionDates({ periods }) {
  const { t } = useTranslation();
  const unknown = t('common.unknown');
  return (
    <View role="table">
      <TableRow
        Cell={Caption}
        cells={[t('recalls.model'), t('recalls.from'), t('recalls.to')]}
      />
      <Divider />
      {periods.map(({ modelName, productionFrom, productionTo }, index) => (
        <TableRow
          key={index}
          Cell={Text}
          cells={[
            modelName,
            productionFrom ?? unknown,
            productionTo ?? unknown,
          ]}
        />
      ))}
    </View>
  );
}

const NEXT_STATUS = {
  unchecked: 'affected',
  affected: 'repaired',
  notAffected: 'unchecked',
  repaired: 'unchecked',
};

// A button in a chip's shape, since Paper's Chip is too small for a thumb.
function StatusChip({ title, status, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [icon, buttonColor, textColor] = {
    unchecked: ['help-circle-outline', colors.highlight, colors.onHighlight],
    affected: ['alert-outline', colors.errorContainer, colors.onErrorContainer],
    notAffected: [
      'minus-circle-outline',
      colors.surfaceVariant,
      colors.onSurfaceVariant,
    ],
    repaired: [
      'check-circle-outline',
      colors.primaryContainer,
      colors.onPrimaryContainer,
    ],
  }[status];
  const label = t(`recalls.status.${status}`);
  return (
    <ActionButton
      mode="contained-tonal"
      icon={icon}
      buttonColor={buttonColor}
      textColor={textColor}
      style={styles.chip}
      accessibilityLabel={`${title}: ${label}`}
      accessibilityHint={t('recalls.statusHint')}
      onPress={onPress}
    >
      {label}
    </ActionButton>
  );
}

function StatusControls({ title, status, onMark }) {
  const { t } = useTranslation();
  return (
    <View style={styles.statuses}>
      <StatusChip
        title={title}
        status={status}
        onPress={() => onMark(NEXT_STATUS[status])}
      />
      {(status === 'unchecked' || status === 'affected') && (
        <ActionButton
          mode="text"
          accessibilityLabel={`${title}: ${t('recalls.markNotAffected')}`}
          onPress={() => onMark('notAffected')}
        >
          {t('recalls.markNotAffected')}
        </ActionButton>
      )}
    </View>
  );
}

/** With no `onMark`, it has no status. */
export function RecallItem({
  recall: { id, maker, title, defect, publishedAt, periods, status },
  alerted,
  onMark,
}) {
  const { t } = useTranslation();
  useReadAlerts('recall', id);
  // The published list has no titles, so an imported recall's is only the start of its defect.
  const hasOwnTitle = !defect.startsWith(title.replace(/…$/, ''));
  return (
    <View style={styles.section}>
      <Caption>
        {joinFacts(
          alerted && t('recalls.fromAlert'),
          formatDate(publishedAt),
          maker,
        )}
      </Caption>
      {hasOwnTitle && <SectionTitle>{title}</SectionTitle>}
      <Text variant={hasOwnTitle ? 'bodyMedium' : 'bodyLarge'}>{defect}</Text>
      <ProductionDates periods={periods} />
      {onMark && (
        <StatusControls title={title} status={status} onMark={onMark} />
      )}
    </View>
  );
}
