import { useTranslation } from 'react-i18next';

/** `columns` maps a key under `fields` in the wording to `row => cell`. `actions(row)` ends each row. */
export function Grid({ columns, rows, idOf = row => row.id, actions }) {
  const { t } = useTranslation();
  return (
    <div className="sheet relative overflow-x-auto">
      <table className="min-w-full text-left text-sm tabular-nums">
        <thead className="bg-mist/60">
          <tr>
            {Object.keys(columns).map(key => (
              <th
                key={key}
                scope="col"
                className="px-4 py-3 font-semibold whitespace-nowrap text-ink-soft"
              >
                {t(`fields.${key}`)}
              </th>
            ))}
            {actions && (
              <th scope="col">
                <span className="sr-only">{t('common.actions')}</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody>
          {rows.map(row => (
            <tr
              key={idOf(row)}
              className="border-t border-rule hover:bg-mist/50"
            >
              {Object.entries(columns).map(([key, cell]) => (
                <td key={key} className="px-4 py-3">
                  {cell(row)}
                </td>
              ))}
              {actions && (
                <td className="px-4 py-1.5">
                  <div className="flex justify-end gap-2">{actions(row)}</div>
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
