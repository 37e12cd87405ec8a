import { createContext, useContext } from 'react';

/** The `version` of the reply whose rows are on show. The backend refuses to save over a later edit. */
export const TableVersion = createContext(undefined);

export const useTableVersion = () => useContext(TableVersion);
