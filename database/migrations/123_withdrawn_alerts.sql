-- Set once a recall has been edited so that it no longer applies to the alert's car.
alter table alerts add withdrawn boolean not null default false;
