/** How an option is drawn everywhere: its map tone, its theme colour, and a pattern for those who can't tell colours apart. */
export const OPTION_LOOK = {
  recommended: {
    tone: 'best',
    color: 'primary',
    ink: 'onPrimary',
    dashed: false,
  },
  highway: {
    tone: 'alternate',
    color: 'tertiary',
    ink: 'onTertiary',
    dashed: true,
  },
};
