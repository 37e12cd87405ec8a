import { useTranslation } from 'react-i18next';
import { stationPositionSchema } from '#rules';
import { downloadExport } from '../api/files.js';
import { ActButton } from '../components/ActButton.jsx';
import { Field, FieldRow } from '../components/Field.jsx';
import { PagedGrid } from '../components/PagedGrid.jsx';
import { EditButton } from '../components/RowTools.jsx';
import { Titled } from '../components/Titled.jsx';
import { UploadButton } from '../components/UploadButton.jsx';
import { useSession } from '../hooks/useSession.js';
import { NONE } from '../utils/format.js';

export function Positions() {
  const { t } = useTranslation();
  const { sample } = useSession();
  const columns = {
    station: row => (
      <Titled title={row.name} detail={`${row.id} · ${row.brandName}`} />
    ),
    address: row => row.address,
    position: ({ lat, lng, approximate }) =>
      lat === null ? (
        NONE
      ) : (
        <Titled
          title={`${lat.toFixed(5)}, ${lng.toFixed(5)}`}
          detail={approximate && t('positions.approximate')}
        />
      ),
  };
  const actions = ({ id, name, address, lat, lng }) => (
    <EditButton
      table="fuel-stations"
      id={id}
      label={t('positions.place')}
      title={name}
      schema={stationPositionSchema}
      values={{ lat, lng }}
    >
      <p className="rounded-xl bg-mist p-4 text-sm">{address}</p>
      <FieldRow>
        <Field name="lat" inputMode="decimal" />
        <Field name="lng" inputMode="decimal" />
      </FieldRow>
    </EditButton>
  );
  const tools = !sample && (
    <>
      <ActButton act={() => downloadExport('unplaced')}>
        {t('positions.export')}
      </ActButton>
      <UploadButton
        kind="fuel-positions"
        look="solid"
        label={t('positions.import')}
        hint={t('positions.importHint')}
      />
    </>
  );
  return (
    <PagedGrid
      table="fuel-stations"
      columns={columns}
      actions={actions}
      tools={tools}
      allLabel={t('positions.all')}
      empty={t('positions.empty')}
    />
  );
}
