import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  CONNECTORS,
  FUEL_TYPES,
  plugsIn,
  POWERTRAINS,
  usesFuel,
  VEHICLE_RANGES,
  vehicleSchema,
} from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { FieldProblem } from '@/components/common/FieldProblem';
import { FormChoices } from '@/components/common/FormChoices';
import { FormField } from '@/components/common/FormField';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/config/theme';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useVehicles } from '@/hooks/useVehicles';
import { newId } from '@/utils/newId';
import { termOptions } from '@/utils/termOptions';
import { ModelField } from './ModelField';

const FIGURES = ['year', ...Object.keys(VEHICLE_RANGES)];
const USUAL_CONNECTORS = { EV: ['dcCombo', 'acSlow'], PHEV: ['acSlow'] };

const formValuesOf = (vehicle = {}) => ({
  id: vehicle.id ?? newId(),
  powertrain: vehicle.powertrain ?? 'ICE',
  nickname: vehicle.nickname ?? '',
  modelName: vehicle.modelName ?? '',
  modelCode: vehicle.modelCode ?? '',
  fuelType: vehicle.fuelType ?? 'gasoline',
  connectors: vehicle.connectors ?? [],
  ...Object.fromEntries(
    FIGURES.map(name => [name, String(vehicle[name] ?? '')]),
  ),
});

function FigurePair({ control, names }) {
  const { t } = useTranslation();
  return (
    <View style={styles.pair}>
      {names.map(name => (
        <FormField
          key={name}
          numeric
          control={control}
          name={name}
          label={t(`vehicles.${name}`)}
          hint={t('vehicles.range', VEHICLE_RANGES[name])}
          style={styles.half}
        />
      ))}
    </View>
  );
}

function DeleteVehicle({ vehicle, onDelete }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        mode="text"
        textColor={colors.error}
        onPress={() => setAsking(true)}
      >
        {t('vehicles.delete')}
      </ActionButton>
      <ConfirmDialog
        destructive
        visible={asking}
        title={t('vehicles.deleteTitle', { name: vehicle.nickname })}
        text={t('vehicles.deleteText')}
        confirmLabel={t('common.delete')}
        onConfirm={onDelete}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

export function VehicleFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { vehicles, save, remove } = useVehicles();
  const [existing] = useState(() =>
    vehicles.find(({ id }) => id === route.params?.vehicleId),
  );
  const [defaults] = useState(() => formValuesOf(existing));
  const form = useSchemaForm(vehicleSchema, defaults);
  const {
    control,
    formState: { isDirty, errors },
  } = form;
  const powertrain = form.watch('powertrain');
  const finished = useRef(false);
  const connectorsChosen = useRef(defaults.connectors.length > 0);

  useEffect(() => {
    if (existing) navigation.setOptions({ title: t('vehicles.edit') });
  }, [existing, navigation, t]);

  const submit = form.handleSubmit(async ({ modelCode, ...vehicle }) => {
    try {
      await save({ ...vehicle, modelCode: modelCode || undefined });
    } catch {
      form.setError('root', { message: t('common.saveFailed') });
      return;
    }
    finished.current = true;
    navigation.popTo('Tabs', { screen: 'Home' });
  });
  function deleteVehicle() {
    finished.current = true;
    remove(existing.id);
    navigation.goBack();
  }
  function suggestConnectors(chosen) {
    if (!connectorsChosen.current)
      form.setValue('connectors', USUAL_CONNECTORS[chosen] ?? []);
  }

  const footer = (
    <>
      <FieldProblem error={errors.root} />
      <ActionButton testID="save-vehicle" onPress={submit}>
        {t('common.save')}
      </ActionButton>
    </>
  );
  return (
    <ScreenFrame footer={footer}>
      <FormChoices
        control={control}
        paired
        name="powertrain"
        label={t('vehicles.powertrain')}
        options={termOptions('powertrain', POWERTRAINS)}
        onChange={suggestConnectors}
      />
      <FormField
        control={control}
        name="nickname"
        label={t('vehicles.nickname')}
      />
      <ModelField form={form} />
      <FormField
        control={control}
        name="year"
        label={t('vehicles.year')}
        inputMode="numeric"
      />
      {usesFuel({ powertrain }) && (
        <>
          <FormChoices
            control={control}
            name="fuelType"
            label={t('vehicles.fuelType')}
            options={termOptions('fuelType', FUEL_TYPES)}
          />
          <FigurePair control={control} names={['tankL', 'kmPerL']} />
        </>
      )}
      {plugsIn({ powertrain }) && (
        <>
          <FigurePair control={control} names={['batteryKWh', 'kmPerKWh']} />
          <FormChoices
            multiple
            control={control}
            paired
            name="connectors"
            label={t('vehicles.connectors')}
            options={termOptions('connector', CONNECTORS)}
            onChange={() => (connectorsChosen.current = true)}
          />
          <Caption>{t('vehicles.chargingLimits')}</Caption>
          <FigurePair control={control} names={['maxDcKw', 'maxAcKw']} />
        </>
      )}
      {existing && (
        <DeleteVehicle vehicle={existing} onDelete={deleteVehicle} />
      )}
      <DiscardGuard unsaved={isDirty} finished={finished} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  half: { flexGrow: 1, flexBasis: 170 },
});
