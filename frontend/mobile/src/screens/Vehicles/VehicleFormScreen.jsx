import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import {
  CONNECTORS,
  DEFAULT_COLD_RANGE_PCT,
  FUEL_TYPES,
  plugsIn,
  POWERTRAINS,
  usesFuel,
  vehicleSchema,
} from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { FieldProblem } from '@/components/common/FieldProblem';
import { FormChoices } from '@/components/common/FormChoices';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useVehicles } from '@/hooks/useVehicles';
import {
  classesFor,
  differsFromModel,
  filledFromClass,
  filledFromModel,
  formValuesOf,
  vehicleOf,
} from '@/services/vehicles/rules';
import { newId } from '@/utils/newId';
import { termOptions } from '@/utils/termOptions';
import { FigureFields } from './FigureFields';
import { ModelField } from './ModelField';

const USUAL_CONNECTORS = { EV: ['dcCombo', 'acSlow'], PHEV: ['acSlow'] };

const usualConnectors = ({ powertrain }) => ({
  connectors: USUAL_CONNECTORS[powertrain] ?? [],
});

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
  const [defaults] = useState(() => formValuesOf(existing ?? { id: newId() }));
  const form = useSchemaForm(vehicleSchema, defaults);
  const {
    control,
    formState: { isDirty, errors },
  } = form;
  const values = form.watch();
  const [model, setModel] = useState(null);
  const [className, setClassName] = useState(null);
  // What the driver or their model has settled, as against the form's defaults and a class's guesses.
  const [chosen, setChosen] = useState({
    powertrain: existing?.powertrain,
    fuelType: existing?.fuelType,
    isLightCar: existing?.isLightCar,
  });
  const [asksForAdapter, setAsksForAdapter] = useState(false);
  const finished = useRef(false);
  const connectorsChosen = useRef(defaults.connectors.length > 0);

  useEffect(() => {
    if (existing) navigation.setOptions({ title: t('vehicles.edit') });
  }, [existing, navigation, t]);

  const submit = form.handleSubmit(async cast => {
    try {
      await save(vehicleOf(cast));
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

  function fill(changes) {
    const isNewDrive =
      changes.powertrain && changes.powertrain !== values.powertrain;
    const usual =
      isNewDrive && !connectorsChosen.current && usualConnectors(changes);
    for (const [name, value] of Object.entries({ ...usual, ...changes }))
      form.setValue(name, value, { shouldDirty: true });
    if (form.formState.isSubmitted) form.trigger();
  }
  function choose(choice) {
    setChosen({ ...chosen, ...choice });
    fill(choice);
  }
  function pickModel(picked, options) {
    const changes = filledFromModel(values, picked, options);
    const { powertrain, fuelType, isLightCar, connectors } =
      picked.figures ?? {};
    setModel(picked);
    if (powertrain)
      setChosen({
        powertrain,
        fuelType: fuelType ? changes.fuelType : chosen.fuelType,
        isLightCar,
      });
    const hasNacs = values.connectors.includes('nacs');
    if (connectors && !hasNacs) {
      fill({ ...changes, connectors });
      setAsksForAdapter(true);
    } else if (!connectors && hasNacs && !connectorsChosen.current)
      fill({ ...changes, ...usualConnectors({ ...values, ...changes }) });
    else fill(changes);
  }
  function addAdapter() {
    setAsksForAdapter(false);
    fill({ connectors: ['dcCombo', ...values.connectors] });
  }
  const classLabel = name => t(`vehicles.classes.${name}`);
  function chooseClass(name) {
    const isNamed =
      values.nickname && values.nickname !== classLabel(className);
    setClassName(name);
    fill({
      ...filledFromClass(values, name, chosen),
      ...(!isNamed && { nickname: classLabel(name) }),
    });
  }

  const figures = (...names) => (
    <FigureFields form={form} values={values} names={names} />
  );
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
        onChange={powertrain => choose({ powertrain })}
      />
      <FormField
        control={control}
        name="nickname"
        label={t('vehicles.nickname')}
      />
      <ModelField form={form} onPick={pickModel} />
      <FormField
        control={control}
        name="year"
        label={t('vehicles.year')}
        inputMode="numeric"
      />
      <ChoiceChips
        label={t('vehicles.class')}
        options={classesFor(chosen.powertrain).map(value => ({
          value,
          label: classLabel(value),
        }))}
        value={className}
        onChange={chooseClass}
      />
      {usesFuel(values) && (
        <>
          <FormChoices
            control={control}
            name="fuelType"
            label={t('vehicles.fuelType')}
            options={termOptions('fuelType', FUEL_TYPES)}
            onChange={fuelType => choose({ fuelType })}
          />
          {figures('tankL', 'kmPerL')}
        </>
      )}
      {plugsIn(values) && figures('batteryKWh', 'kmPerKWh')}
      {model && differsFromModel(values, model) && (
        <Notice
          text={t('vehicles.officialDiffers')}
          action={{
            label: t('vehicles.useOfficial'),
            onPress: () => pickModel(model, { overTyped: true }),
          }}
        />
      )}
      {plugsIn(values) && (
        <>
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
          {figures('fastChargeMin', 'maxDcKw', 'maxAcKw')}
          <Caption>
            {t('vehicles.coldRange', { percent: DEFAULT_COLD_RANGE_PCT })}
          </Caption>
          {figures('coldRangePct')}
        </>
      )}
      <SwitchRow
        label={t('vehicles.isLightCar')}
        description={t('vehicles.lightCarHint')}
        value={values.isLightCar}
        onChange={isLightCar => choose({ isLightCar })}
      />
      {existing && (
        <DeleteVehicle vehicle={existing} onDelete={deleteVehicle} />
      )}
      <ConfirmDialog
        visible={asksForAdapter}
        title={t('vehicles.adapter.title')}
        text={t('vehicles.adapter.text')}
        confirmLabel={t('vehicles.adapter.yes')}
        cancelLabel={t('vehicles.adapter.no')}
        onConfirm={addAdapter}
        onDismiss={() => setAsksForAdapter(false)}
      />
      <DiscardGuard unsaved={isDirty} finished={finished} />
    </ScreenFrame>
  );
}
