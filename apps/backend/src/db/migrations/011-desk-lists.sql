create index bookings_newest_first on bookings (establishment_id, seq);

-- For the till of one day.
create index bookings_cancelled on bookings (establishment_id, cancelled_at)
  where cancelled_at is not null;
drop index orders_at_desk;
create index orders_at_desk on orders (establishment_id, paid_at) where paid_with <> 'online';
