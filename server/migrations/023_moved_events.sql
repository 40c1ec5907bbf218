-- A ticket of each holder who has yet to be told that their event has a new start or venue.
create table moved_tickets (
  id uuid primary key references tickets
);
