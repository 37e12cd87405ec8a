import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed } from 'yup';
import { flagField, groupField, REQUIRED, textField } from '#rules';
import { importFiles } from '../api/files.js';
import { Field } from './Field.jsx';
import { FormButton } from './FormButton.jsx';
import { ImportReport } from './ImportReport.jsx';

const DATED_KINDS = ['fuel', 'chargers', 'subsidies'];
const REPLACEABLE_KINDS = [
  'roads',
  'heights',
  'places',
  'addresses',
  'rest-areas',
  'fuel',
  'chargers',
  'sanctions',
  'tolls',
  'fees',
];

const schema = groupField({
  files: mixed().test('chosen', REQUIRED, files => files?.length > 0),
  asOf: textField(40),
  fresh: flagField(),
  replace: flagField(),
});

function AsOfFields() {
  const { t } = useTranslation();
  const isFresh = useWatch({ name: 'fresh' });
  return (
    <>
      <Field name="fresh" type="checkbox" label={t('feeds.fresh')} />
      {!isFresh && (
        <Field name="asOf" type="datetime-local" hint={t('feeds.asOfHint')} />
      )}
    </>
  );
}

/** Uploads files to the importer of a `kind`, then shows its report. */
export function UploadButton({ kind, hint, ...button }) {
  const { t } = useTranslation();
  const [report, setReport] = useState(null);
  const upload = async ({ files, asOf, fresh, replace }) =>
    setReport(
      await importFiles(kind, files, {
        asOf: fresh ? 'now' : asOf || undefined,
        replace,
      }),
    );
  return (
    <>
      <FormButton
        {...button}
        title={t(`feedKind.${kind}`)}
        submitLabel={t('feeds.import')}
        schema={schema}
        onSubmit={upload}
      >
        <Field name="files" type="file" multiple hint={hint} />
        {DATED_KINDS.includes(kind) && <AsOfFields />}
        {REPLACEABLE_KINDS.includes(kind) && (
          <Field name="replace" type="checkbox" label={t('feeds.replace')} />
        )}
      </FormButton>
      {report && (
        <ImportReport report={report} onClose={() => setReport(null)} />
      )}
    </>
  );
}
