create extension if not exists cube;

-- A position on a globe of radius 1. The nearer of two in space is also the nearer on the ground.
create function globe_point(lat double precision, lng double precision) returns cube
  immutable parallel safe
  return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

alter table establishments
  add column on_globe cube not null generated always as (globe_point(lat, lng)) stored;

create index establishments_by_distance on establishments using gist (on_globe) where active;
create index establishments_by_area on establishments (lat, lng)
  include (id, season_start, season_end, amenities) where active;
