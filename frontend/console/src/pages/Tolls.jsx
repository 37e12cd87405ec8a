import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadExport } from '../api/files.js';
import { ActButton } from '../components/ActButton.jsx';
import { Button } from '../components/Button.jsx';
import { PagedGrid } from '../components/PagedGrid.jsx';
import { AddButton, EditButton, RowTools } from '../components/RowTools.jsx';
import { UploadButton } from '../components/UploadButton.jsx';
import { useSession } from '../hooks/useSession.js';
import { TOLL_LISTS } from './tollLists.jsx';

function TollList({ kind }) {
  const { t } = useTranslation();
  const { sample } = useSession();
  const { schema, Fields, columns, nameOf, fresh } = TOLL_LISTS[kind];
  const table = `toll-${kind}`;
  const form = { table, schema, children: <Fields /> };
  // A built-in row stays as it is, and is outranked by a new one.
  const actions = row =>
    row.isBuiltIn ? (
      <EditButton
        {...form}
        label={t('tolls.change')}
        title={nameOf(row, t)}
        values={{ ...row, ...fresh?.() }}
      />
    ) : (
      <RowTools {...form} id={row.id} name={nameOf(row, t)} values={row} />
    );
  const tools = (
    <>
      {!sample && (
        <>
          <ActButton act={() => downloadExport(table)}>
            {t('tolls.export')}
          </ActButton>
          <UploadButton
            kind="tolls"
            label={t('feeds.import')}
            hint={t('tolls.importHint')}
          />
        </>
      )}
      <AddButton {...form} label={t(`tolls.${kind}.add`)} values={fresh?.()} />
    </>
  );
  return (
    <>
      <p className="max-w-3xl text-sm text-ink-soft">
        {t(`tolls.${kind}.about`)}
      </p>
      <PagedGrid
        table={table}
        columns={columns(t)}
        actions={actions}
        tools={tools}
        empty={t('tolls.empty')}
      />
    </>
  );
}

export function Tolls() {
  const { t } = useTranslation();
  const [shown, setShown] = useState('fares');
  return (
    <div className="space-y-4">
      <div className="flex flex-wrap gap-2">
        {Object.keys(TOLL_LISTS).map(kind => (
          <Button
            key={kind}
            look={kind === shown ? 'solid' : 'plain'}
            aria-pressed={kind === shown}
            onClick={() => setShown(kind)}
          >
            {t(`tolls.${kind}.title`)}
          </Button>
        ))}
      </div>
      <TollList key={shown} kind={shown} />
    </div>
  );
}
