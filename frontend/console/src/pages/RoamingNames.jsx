import { useTranslation } from 'react-i18next';
import { roamingNameSchema } from '#rules';
import { Field } from '../components/Field.jsx';
import { PagedGrid } from '../components/PagedGrid.jsx';
import { EditButton } from '../components/RowTools.jsx';
import { Tag } from '../components/Tag.jsx';
import { Titled } from '../components/Titled.jsx';
import { NONE } from '../utils/format.js';

function OperatorCodes() {
  const { t } = useTranslation();
  const columns = {
    code: row => <span className="font-medium">{row.id}</span>,
    operator: row => row.name,
    listedAs: row => row.roamingNames.join(', ') || NONE,
  };
  return (
    <section className="space-y-3">
      <h2 className="text-lg font-semibold">{t('roaming.codes')}</h2>
      <PagedGrid
        table="charger-operators"
        columns={columns}
        empty={t('roaming.noCodes')}
      />
    </section>
  );
}

export function RoamingNames() {
  const { t } = useTranslation();
  const columns = {
    listedAs: row => <span className="font-medium">{row.id}</span>,
    operator: ({ operator, operatorName, assigned }) =>
      operator ? (
        <Titled
          title={[operator, operatorName].filter(Boolean).join(' · ')}
          detail={t(assigned ? 'roaming.assigned' : 'roaming.matched')}
        />
      ) : (
        <Tag tone="notice">{t('roaming.unmatched')}</Tag>
      ),
  };
  const actions = row => (
    <EditButton
      table="roaming-names"
      id={row.id}
      label={t('roaming.assign')}
      title={row.id}
      schema={roamingNameSchema}
      values={{ assigned: row.assigned ?? '' }}
    >
      <Field
        name="assigned"
        label={t('fields.operator')}
        hint={t('roaming.assignHint')}
      />
    </EditButton>
  );
  return (
    <>
      <PagedGrid
        table="roaming-names"
        columns={columns}
        actions={actions}
        allLabel={t('roaming.all')}
        empty={t('roaming.empty')}
      />
      <OperatorCodes />
    </>
  );
}
