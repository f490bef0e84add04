-- How many calls in a row the gateway has left unanswered.
alter table payments add column misses integer not null default 0;
alter table refunds add column misses integer not null default 0;

-- Resolved by the operator's word, and not by the gateway's.
alter table payment_problems add column dismissed boolean not null default false;
create index on payment_problems (payment_id) where dismissed is true;
