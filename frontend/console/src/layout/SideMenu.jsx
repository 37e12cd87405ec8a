import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router-dom';
import { PAGES } from '../pages/index.js';

const linkStyle = ({ isActive }) =>
  `flex min-h-11 items-center justify-between gap-3 rounded-xl px-3 lg:px-4 text-sm font-medium whitespace-nowrap transition-colors ${isActive ? 'bg-forest' : 'hover:bg-white/10'}`;

export function SideMenu({ operator }) {
  const { t } = useTranslation();
  return (
    <aside className="flex shrink-0 flex-col gap-4 bg-forest-dark p-4 text-white lg:sticky lg:top-0 lg:h-screen lg:w-64 lg:gap-8 lg:overflow-y-auto lg:px-6 lg:py-8">
      <div className="flex items-center gap-3">
        <span
          aria-hidden
          className="grid size-10 place-items-center rounded-xl bg-leaf/30 font-bold text-mint"
        >
          ₩
        </span>
        <div>
          <p className="text-xs tracking-widest text-mint uppercase">EvFuel</p>
          <p className="text-lg font-semibold">{t('common.console')}</p>
        </div>
      </div>
      <nav className="flex flex-1 max-lg:flex-wrap lg:flex-col lg:gap-1">
        {PAGES.map(({ name, path }) => (
          <NavLink key={name} to={path} className={linkStyle}>
            {t(`${name}.title`)}
            <span aria-hidden className="hidden text-mint lg:inline">
              ›
            </span>
          </NavLink>
        ))}
      </nav>
      <div className="hidden space-y-1 text-xs wrap-anywhere text-mint lg:block">
        <p>{t('signIn.signedInAs', { name: operator })}</p>
        <p>{t('common.koreanTime')}</p>
      </div>
    </aside>
  );
}
