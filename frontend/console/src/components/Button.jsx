const LOOKS = {
  solid: 'bg-forest text-white hover:bg-forest-dark',
  plain: 'border border-rule bg-white hover:bg-mist',
  danger: 'border border-rule bg-white text-danger hover:bg-danger/5',
};

export function Button({ look = 'plain', className = '', ...props }) {
  return (
    <button
      type="button"
      className={`min-h-11 cursor-pointer rounded-xl px-4 text-sm font-medium whitespace-nowrap transition-colors disabled:cursor-default disabled:opacity-50 ${LOOKS[look]} ${className}`}
      {...props}
    />
  );
}
