-- `list` is the name of the file that gave a place. It is empty for those imported before it was kept.
alter table places
  add column list text not null default '',
  drop constraint places_pkey,
  add primary key (list, name, kind, lat, lng);

-- A street is filed with a full stop for any middle dot.
update known_addresses set street = regexp_replace(street, '[·ᆞ・‧∙⋅•]', '.', 'g') where street ~ '[·ᆞ・‧∙⋅•]';
