@import 'tailwindcss';

@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2');
}

@font-face {
  font-family: Pretendard;
  font-weight: 500 700;
  font-display: swap;
  src: url('pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2');
}

@theme {
  --font-sans: Pretendard, system-ui, sans-serif;
  --color-forest: #2c6e49;
  --color-forest-dark: #10281b;
  --color-leaf: #4c956c;
  --color-mint: #b9e4c7;
  --color-mist: #f0f6f2;
  --color-cream: #f2e8cf;
  --color-cream-ink: #4a3f1f;
  --color-ink: #1a1c1a;
  --color-ink-soft: #525b54;
  --color-rule: #dde4de;
  --color-danger: #c42020;
}

@utility sheet {
  @apply rounded-2xl border border-rule bg-white shadow-xs;
}

@utility control {
  @apply min-h-11 w-full rounded-lg border border-ink-soft/60 bg-white px-3 py-2 text-sm aria-invalid:border-danger;
}

body {
  @apply bg-mist break-keep text-ink;
}

:focus-visible {
  @apply outline-2 outline-offset-2 outline-leaf;
}

::file-selector-button {
  @apply mr-3 cursor-pointer rounded-md bg-mist px-3 py-1 font-medium;
}
