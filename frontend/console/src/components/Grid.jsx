import { useTranslation } from 'react-i18next';

/**
 * `columns` maps a key under `fields` in the wording to `row => cell`. `actions(row)` ends each row.
 * On a narrow screen each row becomes a block of labelled lines.
 */
export function Grid({ columns, rows, idOf = row => row.id, actions }) {
  const { t } = useTranslation();
  return (
    <div className="sheet relative overflow-x-auto">
      <table className="min-w-full text-left text-sm tabular-nums max-md:block">
        <thead className="bg-mist/60 max-md:hidden">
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
        <tbody className="max-md:block">
          {rows.map(row => (
            <tr
              key={idOf(row)}
              className="border-t border-rule hover:bg-mist/50 max-md:block max-md:py-2 max-md:first:border-0"
            >
              {Object.entries(columns).map(([key, cell]) => (
                <td
                  key={key}
                  data-label={t(`fields.${key}`)}
                  className="px-4 py-3 max-md:flex max-md:items-baseline max-md:gap-3 max-md:py-1 max-md:before:w-20 max-md:before:shrink-0 max-md:before:text-xs max-md:before:text-ink-soft max-md:before:content-[attr(data-label)]"
                >
                  <div className="min-w-0">{cell(row)}</div>
                </td>
              ))}
              {actions && (
                <td className="px-4 py-1.5 max-md:block">
                  <div className="flex justify-end gap-2 max-xl:flex-wrap">
                    {actions(row)}
                  </div>
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
