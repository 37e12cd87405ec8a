import { useTranslation } from 'react-i18next';
import { removeRow, saveRow } from '../api/http.js';
import { ActButton } from './ActButton.jsx';
import { FormButton } from './FormButton.jsx';

/** Edit and Delete for a row of `table`. `name` says which row in the question. */
export function RowTools({ table, id, name, ...form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormButton
        label={t('common.edit')}
        title={name}
        onSubmit={values => saveRow(table, id, values)}
        {...form}
      />
      <ActButton
        look="danger"
        question={t('common.confirmDelete', { name })}
        act={() => removeRow(table, id)}
      >
        {t('common.delete')}
      </ActButton>
    </>
  );
}

export const AddButton = ({ table, ...form }) => (
  <FormButton
    look="solid"
    onSubmit={values => saveRow(table, undefined, values)}
    {...form}
  />
);
