import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { koreanDate, recallSchema } from '#rules';
import { Button } from '../components/Button.jsx';
import { Field, FieldRow } from '../components/Field.jsx';
import { PagedGrid } from '../components/PagedGrid.jsx';
import { AddButton, RowTools } from '../components/RowTools.jsx';
import { Titled } from '../components/Titled.jsx';

const NO_PERIOD = { modelName: '', productionFrom: '', productionTo: '' };

function RecallFields() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: 'periods' });
  return (
    <>
      <FieldRow>
        <Field name="maker" />
        <Field name="publishedAt" type="date" />
      </FieldRow>
      <Field name="title" />
      <Field name="defect" type="textarea" />
      {fields.map(({ id }, index) => (
        <FieldRow key={id}>
          <Field name={`periods.${index}.modelName`} />
          <Field name={`periods.${index}.productionFrom`} type="date" />
          <Field name={`periods.${index}.productionTo`} type="date" />
          <Button
            className="self-start sm:mt-6"
            aria-label={t('recalls.removeModel')}
            disabled={fields.length === 1}
            onClick={() => remove(index)}
          >
            ✕
          </Button>
        </FieldRow>
      ))}
      <Button onClick={() => append(NO_PERIOD)}>{t('recalls.addModel')}</Button>
    </>
  );
}

export function Recalls() {
  const { t } = useTranslation();
  const form = {
    table: 'recalls',
    schema: recallSchema,
    children: <RecallFields />,
  };
  const modelsOf = ({ periods }) =>
    [...new Set(periods.map(({ modelName }) => modelName))].join(', ');
  const columns = {
    publishedAt: row => (
      <span className="whitespace-nowrap">{row.publishedAt}</span>
    ),
    models: row => <Titled title={row.maker} detail={modelsOf(row)} />,
    title: row => <Titled title={row.title} detail={row.defect} />,
  };
  return (
    <PagedGrid
      table="recalls"
      columns={columns}
      empty={t('recalls.empty')}
      tools={
        <AddButton
          {...form}
          label={t('recalls.add')}
          submitLabel={t('recalls.publish')}
          values={{ publishedAt: koreanDate(Date.now()), periods: [NO_PERIOD] }}
        />
      }
      actions={row => (
        <RowTools {...form} id={row.id} name={row.title} values={row} />
      )}
    />
  );
}
