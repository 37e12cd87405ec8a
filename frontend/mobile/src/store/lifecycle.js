import { createAction } from '@reduxjs/toolkit';

/** Dispatched once, when the saved data is loaded and every feature has started. */
export const appOpened = createAction('app/opened');
