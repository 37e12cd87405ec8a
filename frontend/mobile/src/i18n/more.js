export const en = { title: 'More' };

export const ko = { title: '더보기' };
