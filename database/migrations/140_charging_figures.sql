-- A third list gives how EVs charge. Its figures also hold `usableKWh`, the battery that they are for.
alter table model_figures
  drop constraint model_figures_list_check,
  add check (list in ('economy', 'range', 'charging'));
