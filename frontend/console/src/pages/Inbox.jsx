import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { INBOX_KINDS, inboxItemSchema, koreanDate } from '#rules';
import { Field, FieldRow } from '../components/Field.jsx';
import { PagedGrid } from '../components/PagedGrid.jsx';
import { AddButton, RowTools } from '../components/RowTools.jsx';
import { Tag } from '../components/Tag.jsx';
import { Titled } from '../components/Titled.jsx';
import { termOptions } from '../i18n/index.js';
import { formatTime, NONE } from '../utils/format.js';

// The form asks for the last day; the item runs to the end of it in Korea.
const schema = inboxItemSchema.shape({
  expiresAt: inboxItemSchema.fields.expiresAt.transform(
    day => day && `${day}T23:59:59+09:00`,
  ),
});

const lastDayOf = ({ expiresAt }) => (expiresAt ? koreanDate(expiresAt) : '');

function ItemFields() {
  const { t } = useTranslation();
  const kind = useWatch({ name: 'kind' });
  return (
    <>
      <FieldRow>
        <Field name="kind" options={termOptions('inboxKind', INBOX_KINDS)} />
        <Field name="expiresAt" type="date" hint={t('inbox.lastDayHint')} />
      </FieldRow>
      <Field name="title" />
      <Field name="body" type="textarea" />
      {kind === 'coupon' && (
        <Field name="barcode" hint={t('inbox.barcodeHint')} />
      )}
      <Field name="popup" type="checkbox" label={t('inbox.asPopup')} />
    </>
  );
}

export function Inbox() {
  const { t } = useTranslation();
  const form = { table: 'inbox', schema, children: <ItemFields /> };
  const columns = {
    kind: row => (
      <div className="flex gap-1">
        <Tag tone="good">{t(`inboxKind.${row.kind}`)}</Tag>
        {row.popup && <Tag tone="notice">{t('inbox.popup')}</Tag>}
      </div>
    ),
    title: row => <Titled title={row.title} detail={row.body} />,
    barcode: row => row.barcode ?? NONE,
    publishedAt: row => formatTime(row.publishedAt),
    expiresAt: row =>
      Date.parse(row.expiresAt) < Date.now() ? (
        <Tag>{t('inbox.expired')}</Tag>
      ) : (
        lastDayOf(row) || NONE
      ),
  };
  return (
    <PagedGrid
      table="inbox"
      columns={columns}
      empty={t('inbox.empty')}
      tools={
        <AddButton
          {...form}
          label={t('inbox.add')}
          submitLabel={t('inbox.publish')}
          values={{ kind: 'notice' }}
        />
      }
      actions={row => (
        <RowTools
          {...form}
          id={row.id}
          name={row.title}
          values={{ ...row, expiresAt: lastDayOf(row) }}
        />
      )}
    />
  );
}
