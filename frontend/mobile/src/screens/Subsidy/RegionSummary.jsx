import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { takesApplications } from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { NotificationsOffNotice } from '@/components/common/NotificationsOffNotice';
import { NotSubscribedNotice } from '@/components/common/NotSubscribedNotice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useReadAlerts } from '@/hooks/useAlerts';
import { formatRemaining } from '@/services/alerts/wording';
import { formatTime, joinFacts } from '@/utils/format';
import { provinceOf } from './regionList';
import { styles } from './styles';

/** One region's intake. The status is its own fact: a closed region can still list units. */
export function RegionSummary({ region, subsidy, onShowMine }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { regionCode, regionName, status, remaining, updatedAt } = region;
  useReadAlerts('subsidy', regionCode);
  const isMine = regionCode === subsidy.myRegionCode;
  const watched = subsidy.isWatched(regionCode);
  const isOpen = takesApplications(region);
  const shutColor = status ? colors.error : colors.onSurfaceVariant;
  return (
    <View style={styles.block}>
      <Caption>
        {joinFacts(isMine && t('subsidy.myRegion'), provinceOf(region))}
      </Caption>
      <Text variant="headlineSmall" role="heading">
        {regionName}
      </Text>
      <View style={styles.line}>
        <Text
          variant="titleLarge"
          style={{ color: isOpen ? colors.primary : shutColor }}
        >
          {t(`subsidy.status.${status ?? 'unknown'}`)}
        </Text>
        <Text variant="titleMedium">{formatRemaining(remaining)}</Text>
      </View>
      {updatedAt && (
        <Caption>
          {t('subsidy.updated', { time: formatTime(updatedAt) })}
        </Caption>
      )}
      {(!isOpen || watched) && (
        <SwitchRow
          label={t('subsidy.notify')}
          value={watched}
          onChange={on => subsidy.watch(regionCode, on)}
        />
      )}
      {watched && <NotificationsOffNotice />}
      {watched && <NotSubscribedNotice />}
      {!isMine && (
        <View style={styles.actions}>
          <ActionButton
            mode="outlined"
            onPress={() => subsidy.chooseMyRegion(regionCode)}
          >
            {t('subsidy.makeMine')}
          </ActionButton>
          {subsidy.myRegionCode && (
            <ActionButton mode="text" onPress={onShowMine}>
              {t('subsidy.backToMine')}
            </ActionButton>
          )}
        </View>
      )}
    </View>
  );
}
