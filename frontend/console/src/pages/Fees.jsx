import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CARD_TYPES, CHARGER_SPEEDS, feeRateSchema, koreanDate } from '#rules';
import { Field, FieldRow } from '../components/Field.jsx';
import { PagedGrid } from '../components/PagedGrid.jsx';
import { AddButton, RowTools } from '../components/RowTools.jsx';
import { termOptions } from '../i18n/index.js';
import { formatNumber } from '../utils/format.js';

function RateFields() {
  const { t } = useTranslation();
  const cardType = useWatch({ name: 'cardType' });
  return (
    <>
      <FieldRow>
        <Field name="operator" hint={t('fees.operatorHint')} />
        <Field name="cardType" options={termOptions('cardType', CARD_TYPES)} />
      </FieldRow>
      {cardType === 'roaming' && (
        <Field name="issuer" hint={t('fees.issuerHint')} />
      )}
      <FieldRow>
        <Field
          name="speed"
          options={[
            ['', t('fees.any')],
            ...termOptions('speed', CHARGER_SPEEDS),
          ]}
        />
        <Field name="minKw" inputMode="decimal" />
        <Field name="maxKw" inputMode="decimal" />
      </FieldRow>
      <FieldRow>
        <Field name="wonPerKWh" inputMode="decimal" />
        <Field name="validFrom" type="date" hint={t('fees.validFromHint')} />
      </FieldRow>
    </>
  );
}

export function Fees() {
  const { t } = useTranslation();
  const form = {
    table: 'fees',
    schema: feeRateSchema,
    children: <RateFields />,
  };
  const band = ({ minKw, maxKw }) =>
    [
      minKw && t('fees.from', { kw: minKw }),
      maxKw && t('fees.under', { kw: maxKw }),
    ]
      .filter(Boolean)
      .join(', ') || t('fees.any');
  const cardOf = ({ cardType, issuer }) =>
    t(`cardType.${cardType}`) + (issuer ? ` (${issuer})` : '');
  const columns = {
    operator: row => <span className="font-medium">{row.operator}</span>,
    cardType: cardOf,
    speed: row => (row.speed ? t(`speed.${row.speed}`) : t('fees.any')),
    band,
    wonPerKWh: row => (
      <span className="font-semibold">{formatNumber(row.wonPerKWh)}</span>
    ),
    validFrom: row => row.validFrom,
  };
  const nameOf = row => `${row.operator} · ${cardOf(row)} · ${row.validFrom}`;
  return (
    <PagedGrid
      table="fees"
      columns={columns}
      empty={t('fees.empty')}
      tools={
        <AddButton
          {...form}
          label={t('fees.add')}
          values={{ cardType: 'member', validFrom: koreanDate(Date.now()) }}
        />
      }
      actions={row => (
        <RowTools {...form} id={row.id} name={nameOf(row)} values={row} />
      )}
    />
  );
}
