const TONES = {
  good: 'bg-mint/60 text-forest-dark',
  notice: 'bg-cream text-cream-ink',
  bad: 'bg-danger/10 text-danger',
  quiet: 'bg-rule/60 text-ink-soft',
};

export const Tag = ({ tone = 'quiet', children }) => (
  <span
    className={`inline-block rounded-full px-2.5 py-1 text-xs font-medium whitespace-nowrap ${TONES[tone]}`}
  >
    {children}
  </span>
);
