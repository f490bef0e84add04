create index bookings_newest_first on bookings (establishment_id, seq);

create index bookings_to_hand_back on bookings (establishment_id)
  where status = 'cancelled' and refund_id is null and not cancelled_unpaid and handed_back_at is null;

-- For the till of one day.
create index bookings_handed_back on bookings (establishment_id, handed_back_at)
  where handed_back_at is not null;
drop index orders_at_desk;
create index orders_at_desk on orders (establishment_id, paid_at) where paid_with <> 'online';
