// How the vehicle form is filled from a listed model or a class. `values` are the form's, with figures as text.
import { usesFuel, VEHICLE_RANGES } from '#rules';

const FIGURES = Object.keys(VEHICLE_RANGES);

const burning = (fuelType, tankL, kmPerL, powertrain = 'ICE') => ({
  powertrain,
  fuelType,
  tankL,
  kmPerL,
});

const electric = (batteryKWh, kmPerKWh, maxDcKw, fastChargeMin) => ({
  powertrain: 'EV',
  batteryKWh,
  kmPerKWh,
  maxDcKw,
  fastChargeMin,
});

/** Round figures for the cars that sell in each class in Korea. They are estimates, and marked as typical. */
const VEHICLE_CLASSES = {
  light: { ...burning('gasoline', 35, 14), isLightCar: true },
  compact: burning('gasoline', 47, 14),
  midsize: burning('gasoline', 60, 12.5),
  suv: burning('gasoline', 65, 11),
  van: burning('diesel', 72, 11.5),
  hybrid: burning('gasoline', 50, 17, 'HEV'),
  smallEv: electric(42, 5.5, 70, 35),
  ev400: electric(65, 5.2, 100, 38),
  ev800: electric(80, 4.8, 230, 20),
};

/** The classes that fit a powertrain, or all of them while none is chosen. */
export const classesFor = powertrain =>
  Object.keys(VEHICLE_CLASSES).filter(
    name =>
      !powertrain ||
      usesFuel(VEHICLE_CLASSES[name]) === usesFuel({ powertrain }),
  );

/** A figure is official only while the model that it came from is the one named. */
export const sourceOf = ({ sources, modelCode }, name) =>
  sources[name] === 'official' && !modelCode ? undefined : sources[name];

const isModelsOwn = source => source === 'official' || source === 'published';

const isTyped = (values, name) =>
  values[name].trim() !== '' && !values.sources[name];

/** Each of `names` takes its value from `figures`, or is emptied if that has none. */
function withFigures(values, figures, names, sourceFor) {
  const changes = { sources: { ...values.sources } };
  for (const name of names) {
    changes[name] = String(figures[name] ?? '');
    changes.sources[name] = name in figures ? sourceFor(name) : undefined;
  }
  return changes;
}

/**
 * The changes that a class makes. It replaces no figure that is typed or the model's own, and none of the
 * `powertrain`, `fuelType` and `isLightCar` that are `chosen`, though it may make a combustion car a hybrid.
 */
export function filledFromClass(values, name, chosen) {
  const typical = VEHICLE_CLASSES[name];
  const open = FIGURES.filter(
    figure =>
      !isTyped(values, figure) && !isModelsOwn(sourceOf(values, figure)),
  );
  const isKnown = FIGURES.some(each => sourceOf(values, each) === 'official');
  return {
    ...withFigures(values, typical, open, () => 'typical'),
    ...(!isKnown && {
      powertrain:
        (chosen.powertrain !== 'ICE' && chosen.powertrain) ||
        typical.powertrain,
      fuelType: chosen.fuelType ?? typical.fuelType ?? values.fuelType,
      isLightCar: chosen.isLightCar ?? Boolean(typical.isLightCar),
    }),
  };
}

const sourceIn = (model, name) => model.sources?.[name] ?? 'official';

/** The changes that picking a listed model makes. Figures that the driver typed stay, unless official ones go `overTyped`. */
export function filledFromModel(values, model, { overTyped } = {}) {
  const { modelCode, modelName, maker, figures = {} } = model;
  const names = FIGURES.filter(name =>
    name in figures
      ? !isTyped(values, name) ||
        (overTyped && sourceIn(model, name) === 'official')
      : isModelsOwn(values.sources[name]),
  );
  const takesPremium =
    values.fuelType === 'premium' && figures.fuelType === 'gasoline';
  return {
    modelCode,
    modelName,
    maker: maker ?? '',
    ...withFigures(values, figures, names, name => sourceIn(model, name)),
    ...(figures.powertrain && {
      powertrain: figures.powertrain,
      fuelType: (!takesPremium && figures.fuelType) || values.fuelType,
      isLightCar: Boolean(figures.isLightCar),
    }),
  };
}

/** Whether the form holds a figure of the driver's in place of an official one that `model` gives. */
export const differsFromModel = (values, model) =>
  model.modelCode === values.modelCode &&
  FIGURES.some(
    name =>
      model.figures?.[name] &&
      sourceIn(model, name) === 'official' &&
      values[name] !== String(model.figures[name]),
  );

/** What a saved vehicle takes of its model's charging figures, or null. A figure with no source was typed. */
export function chargingChanges(vehicle, { figures, sources }) {
  const names = Object.keys(figures).filter(name => {
    const source = vehicle.sources?.[name];
    return source
      ? source !== sources[name] || vehicle[name] !== figures[name]
      : !vehicle[name];
  });
  const taken = from =>
    Object.fromEntries(names.map(name => [name, from[name]]));
  return names.length > 0
    ? { ...taken(figures), sources: { ...vehicle.sources, ...taken(sources) } }
    : null;
}

export const formValuesOf = vehicle => ({
  id: vehicle.id,
  powertrain: vehicle.powertrain ?? 'ICE',
  nickname: vehicle.nickname ?? '',
  modelName: vehicle.modelName ?? '',
  modelCode: vehicle.modelCode ?? '',
  maker: vehicle.maker ?? '',
  fuelType: vehicle.fuelType ?? 'gasoline',
  connectors: vehicle.connectors ?? [],
  isLightCar: Boolean(vehicle.isLightCar),
  sources: vehicle.sources ?? {},
  ...Object.fromEntries(
    ['year', ...FIGURES].map(name => [name, String(vehicle[name] ?? '')]),
  ),
});

/** The vehicle to store, from the form's values as the schema has cast them. */
export function vehicleOf(cast) {
  const sources = FIGURES.map(name => [name, sourceOf(cast, name)]).filter(
    ([name, source]) => source && cast[name] !== undefined,
  );
  return {
    ...cast,
    modelCode: cast.modelCode || undefined,
    maker: cast.maker || undefined,
    isLightCar: cast.isLightCar || undefined,
    sources: sources.length ? Object.fromEntries(sources) : undefined,
  };
}
