import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActivityIndicator,
  Divider,
  Icon,
  Text,
  TouchableRipple,
  useTheme,
} from 'react-native-paper';
import { MOST_VIAS, plugsIn } from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { Badge } from '@/components/common/Badge';
import { Caption } from '@/components/common/Caption';
import { FieldProblem } from '@/components/common/FieldProblem';
import { IconAction } from '@/components/common/IconAction';
import { SwitchRow } from '@/components/common/SwitchRow';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import { useSinglePress } from '@/hooks/useSinglePress';
import {
  callMoved,
  callRemoved,
  callsIn,
  hasRoomForVia,
  viaLetter,
} from '@/services/planning/routeRules';
import { formatPct, formatStay } from '@/services/planning/wording';
import { joinFacts } from '@/utils/format';
import { styles } from './styles';
import { useReordering } from './useReordering';

/** One place of the trip. Its words open the place search for `slot`. */
function PlaceLine({ slot, place, prompt, icon, handle, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const search = useSinglePress(() => navigation.navigate('PlacePicker', slot));
  const label = t(`plan.ends.${slot.end}`, { letter: viaLetter(slot.index) });
  const words = place?.name ?? prompt;
  return (
    <View style={styles.placeLine}>
      <View
        testID={handle && 'drag-handle'}
        style={[styles.lead, handle && styles.handle]}
        {...handle}
      >
        <Icon
          source={handle ? 'drag-horizontal-variant' : icon}
          size={20}
          color={colors.onSurface}
        />
      </View>
      <TouchableRipple
        role="button"
        accessibilityLabel={`${label}: ${words}`}
        onPress={search}
        style={styles.fill}
      >
        <View style={styles.placeWords}>
          <Caption variant="labelSmall" numberOfLines={1}>
            {label}
          </Caption>
          <Text
            variant="titleMedium"
            numberOfLines={1}
            style={!place && { color: colors.primary }}
          >
            {words}
          </Text>
        </View>
      </TouchableRipple>
      {children}
    </View>
  );
}

function StayButton({ vehicle, index, call: { name, stayMin, leavePct } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useSinglePress(() => navigation.navigate('Stay', { index }));
  const stay = [
    stayMin && formatStay(t, stayMin),
    leavePct && formatPct(leavePct),
  ].filter(Boolean);
  const fillIcon = plugsIn(vehicle) ? 'power-plug' : 'gas-station';
  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel={joinFacts(t('plan.stay.at', { name }), ...stay)}
      onPress={open}
      style={styles.stayTarget}
    >
      <Badge
        tone={stay.length > 0 ? 'good' : 'plain'}
        icon={leavePct ? fillIcon : 'clock-outline'}
        label={stay[0] ?? t('plan.stay.add')}
      />
    </TouchableRipple>
  );
}

/** The vias and the destination, which can be dragged into another order. */
function Calls({ vehicle, onDragChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { draft, change } = usePlanDraft();
  const calls = callsIn(draft);
  const placed = calls.filter(Boolean).length;
  const { handleOf, shiftOf, dragged } = useReordering({
    count: placed,
    onMove: (from, to) => change(callMoved(draft, from, to)),
    onDragChange,
  });
  const lifted = [styles.lifted, { backgroundColor: colors.elevation.level3 }];
  return calls.map((call, index) => {
    const isVia = index < draft.via.length;
    return (
      <View
        key={index}
        style={[
          { transform: [{ translateY: shiftOf(index) }] },
          index === dragged && lifted,
        ]}
      >
        <Divider style={styles.placeDivider} />
        <PlaceLine
          slot={isVia ? { end: 'via', index } : { end: 'destination' }}
          place={call}
          prompt={t('plan.prompts.destination')}
          icon={isVia ? 'map-marker-outline' : 'flag-checkered'}
          handle={call && placed > 1 ? handleOf(index) : undefined}
        >
          {call && (isVia || draft.returns) && (
            <StayButton vehicle={vehicle} index={index} call={call} />
          )}
          {call && calls.length > 1 && (
            <IconAction
              icon="minus-circle-outline"
              size={20}
              label={t('plan.removePlace', { name: call.name })}
              onPress={() => change(callRemoved(draft, index))}
            />
          )}
        </PlaceLine>
      </View>
    );
  });
}

/** The start, the vias and the destination, and whether the trip comes back. */
export function TripPlaces({
  vehicle,
  origin,
  locating,
  showMissing,
  onReverse,
  onDragChange,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { draft, change } = usePlanDraft();
  const { destination, returns } = draft;
  const hasRoom = hasRoomForVia(draft);
  const missing =
    showMissing &&
    ((!origin && (locating ? 'position' : 'origin')) ||
      (!destination && 'destination'));
  return (
    <View>
      <View
        style={[
          styles.places,
          { borderColor: missing ? colors.error : colors.outline },
        ]}
      >
        <PlaceLine
          slot={{ end: 'origin' }}
          place={origin}
          prompt={t(locating ? 'plan.locating' : 'plan.prompts.origin')}
          icon="circle-outline"
        >
          {locating && (
            <ActivityIndicator
              size={20}
              accessibilityLabel={t('plan.locating')}
            />
          )}
          <IconAction
            icon="swap-vertical"
            size={22}
            label={t('plan.reverse')}
            disabled={!origin || !destination}
            onPress={onReverse}
          />
        </PlaceLine>
        <Calls vehicle={vehicle} onDragChange={onDragChange} />
        <Divider />
        <View style={styles.placesFoot}>
          <ActionButton
            mode="text"
            icon="plus"
            disabled={!hasRoom}
            onPress={() => navigation.navigate('PlacePicker', { end: 'via' })}
          >
            {t('plan.addVia')}
          </ActionButton>
          <SwitchRow
            label={t('plan.returns')}
            value={returns}
            disabled={!returns && !hasRoom}
            onChange={on => change({ returns: on })}
            style={styles.returnSwitch}
          />
        </View>
      </View>
      {!hasRoom && (
        <Caption variant="bodySmall" style={styles.limit}>
          {t('plan.mostVias', { most: MOST_VIAS })}
        </Caption>
      )}
      <FieldProblem
        error={missing && { message: t(`plan.missing.${missing}`) }}
      />
    </View>
  );
}
