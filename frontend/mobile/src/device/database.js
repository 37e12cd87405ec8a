import { open } from '@op-engineering/op-sqlite';

export const openDatabase = async name => open({ name });
