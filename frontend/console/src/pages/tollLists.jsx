import { useTranslation } from 'react-i18next';
import {
  koreanDate,
  TOLL_RATE_ITEMS,
  TOLL_SYSTEMS,
  tollFareSchema,
  tollGateSchema,
  tollRateSchema,
  tollSectionSchema,
} from '#rules';
import { Field, FieldRow } from '../components/Field.jsx';
import { Tag } from '../components/Tag.jsx';
import { Titled } from '../components/Titled.jsx';
import { termOptions } from '../i18n/index.js';
import { formatNumber, NONE } from '../utils/format.js';

const position = ({ lat, lng }) => `${lat.toFixed(4)}, ${lng.toFixed(4)}`;

/** How a row lies on the roads in use. */
function Match({ match, isBuiltIn }) {
  const { t } = useTranslation();
  if (!match) return NONE;
  const { problem, km, charges } = match;
  if (problem) {
    const tag = (
      <Tag tone={isBuiltIn ? 'quiet' : 'bad'}>
        {t(`tolls.problem.${problem}`)}
      </Tag>
    );
    return (
      <Titled title={tag} detail={!isBuiltIn && t(`tolls.remedy.${problem}`)} />
    );
  }
  if (km) return <Tag tone="good">{km.toFixed(1)} km</Tag>;
  if (charges === false) return <Tag>{t('tolls.unusedGate')}</Tag>;
  return (
    <Titled
      title={<Tag tone="good">{t('tolls.charges')}</Tag>}
      detail={!charges && position(match)}
    />
  );
}

const onRoads = row => <Match {...row} />;
const since = (row, t) => (
  <Titled
    title={row.validFrom ?? NONE}
    detail={row.isBuiltIn && t('tolls.builtIn')}
  />
);
const figure = value => (
  <span className="font-semibold">{formatNumber(value)}</span>
);

function ValidFrom() {
  const { t } = useTranslation();
  return <Field name="validFrom" type="date" hint={t('tolls.validFromHint')} />;
}

function FareFields() {
  const { t } = useTranslation();
  return (
    <>
      <Field name="road" hint={t('tolls.fares.roadHint')} />
      <Field name="place" hint={t('tolls.fares.placeHint')} />
      <FieldRow>
        <Field name="won" inputMode="numeric" />
        <ValidFrom />
      </FieldRow>
    </>
  );
}

const GateFields = () => (
  <>
    <FieldRow>
      <Field name="name" />
      <Field name="route" />
    </FieldRow>
    <FieldRow>
      <Field name="lat" inputMode="decimal" />
      <Field name="lng" inputMode="decimal" />
    </FieldRow>
  </>
);

function SectionFields() {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <Field name="name" />
        <Field name="road" hint={t('tolls.sections.roadHint')} />
      </FieldRow>
      <FieldRow>
        <Field
          name="system"
          options={[
            ['', t('tolls.sections.unchanged')],
            ...termOptions('tolls.system', TOLL_SYSTEMS),
          ]}
        />
        <Field name="lanes" inputMode="numeric" />
      </FieldRow>
      <Field name="gates" hint={t('tolls.sections.gatesHint')} />
      <FieldRow>
        {['south', 'north', 'west', 'east'].map(bound => (
          <Field key={bound} name={bound} inputMode="decimal" />
        ))}
      </FieldRow>
      <ValidFrom />
    </>
  );
}

const RateFields = () => (
  <>
    <Field name="item" options={termOptions('tolls.item', TOLL_RATE_ITEMS)} />
    <FieldRow>
      <Field name="value" inputMode="decimal" />
      <ValidFrom />
    </FieldRow>
  </>
);

/** The lists of the Tolls page. `fresh()` gives a new row's values. */
export const TOLL_LISTS = {
  fares: {
    schema: tollFareSchema,
    Fields: FareFields,
    nameOf: ({ road, place }) => [road, place].filter(Boolean).join(' · '),
    columns: t => ({
      road: row => <Titled title={row.road} detail={row.place} />,
      won: row => figure(row.won),
      onRoads,
      validFrom: row => since(row, t),
    }),
  },
  gates: {
    schema: tollGateSchema,
    Fields: GateFields,
    nameOf: ({ name }) => name,
    columns: () => ({
      name: row => <Titled title={row.name} detail={row.route} />,
      position,
      onRoads,
    }),
  },
  sections: {
    schema: tollSectionSchema,
    Fields: SectionFields,
    nameOf: ({ name }) => name,
    columns: t => ({
      name: ({ name, road }) => (
        <Titled
          title={name}
          detail={
            /^\d+$/.test(road) ? t('tolls.sections.route', { road }) : road
          }
        />
      ),
      system: ({ system, gates }) => (
        <Titled
          title={system ? t(`tolls.system.${system}`) : NONE}
          detail={gates}
        />
      ),
      lanes: ({ lanes }) => lanes ?? NONE,
      onRoads,
      validFrom: row => since(row, t),
    }),
  },
  rates: {
    schema: tollRateSchema,
    Fields: RateFields,
    nameOf: ({ item }, t) => t(`tolls.item.${item}`),
    fresh: () => ({ validFrom: koreanDate(Date.now()) }),
    columns: t => ({
      item: ({ item }) => t(`tolls.item.${item}`),
      value: ({ value }) => figure(value),
      validFrom: row => since(row, t),
    }),
  },
};
