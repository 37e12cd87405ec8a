import { useTranslation } from 'react-i18next';
import { removeRow, saveRow } from '../api/http.js';
import { useTableVersion } from '../hooks/useTableVersion.js';
import { ActButton } from './ActButton.jsx';
import { FormButton } from './FormButton.jsx';

/** A FormButton that saves the row `id` of `table`. */
export const EditButton = ({ table, id, ...form }) => (
  <FormButton
    onSubmit={(values, edit) => saveRow(table, id, values, edit)}
    {...form}
  />
);

export const AddButton = form => <EditButton look="solid" {...form} />;

/** Edit and Delete for a row of `table`. `name` says which row in the question. */
export function RowTools({ name, ...form }) {
  const { t } = useTranslation();
  const version = useTableVersion();
  return (
    <>
      <EditButton label={t('common.edit')} title={name} {...form} />
      <ActButton
        look="danger"
        question={t('common.confirmDelete', { name })}
        act={() => removeRow(form.table, form.id, { version })}
      >
        {t('common.delete')}
      </ActButton>
    </>
  );
}
