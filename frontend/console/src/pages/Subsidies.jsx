import { useTranslation } from 'react-i18next';
import { SUBSIDY_STATUSES, subsidyStatusSchema } from '#rules';
import { Field, FieldRow } from '../components/Field.jsx';
import { PagedGrid } from '../components/PagedGrid.jsx';
import { EditButton } from '../components/RowTools.jsx';
import { Tag } from '../components/Tag.jsx';
import { Titled } from '../components/Titled.jsx';
import { termOptions } from '../i18n/index.js';
import { formatNumber, formatTime } from '../utils/format.js';

const TONES = { open: 'good', closed: 'bad', reallocated: 'notice' };

export function Subsidies() {
  const { t } = useTranslation();
  const columns = {
    region: row => (
      <Titled
        title={row.regionName}
        detail={`${row.province} ${row.regionCode}`}
      />
    ),
    status: row => (
      <Tag tone={TONES[row.status]}>
        {t(`subsidyStatus.${row.status ?? 'unknown'}`)}
      </Tag>
    ),
    remaining: row => formatNumber(row.remaining),
    updatedAt: row => formatTime(row.updatedAt),
  };
  const actions = ({ regionCode, regionName, status, remaining }) => (
    <EditButton
      table="subsidies"
      id={regionCode}
      label={t('common.edit')}
      title={regionName}
      schema={subsidyStatusSchema}
      values={{ status: status ?? 'unknown', remaining }}
    >
      <FieldRow>
        <Field
          name="status"
          options={termOptions('subsidyStatus', [
            ...SUBSIDY_STATUSES,
            'unknown',
          ])}
          hint={t('subsidies.statusHint')}
        />
        <Field
          name="remaining"
          inputMode="numeric"
          hint={t('subsidies.remainingHint')}
        />
      </FieldRow>
    </EditButton>
  );
  return (
    <PagedGrid
      table="subsidies"
      idOf={row => row.regionCode}
      columns={columns}
      actions={actions}
      empty={t('subsidies.empty')}
    />
  );
}
