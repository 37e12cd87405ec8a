import { createAction } from '@reduxjs/toolkit';

/** Dispatched once, when the saved data is loaded and every feature has started. */
export const appOpened = createAction('app/opened');

/** Dispatched when the backend answers again after the phone had no network, or /health gave no answer. */
export const outageEnded = createAction('app/outageEnded');
