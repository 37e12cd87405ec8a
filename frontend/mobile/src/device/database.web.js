import { openAsync } from '@op-engineering/op-sqlite';

export const openDatabase = name => openAsync({ name });
