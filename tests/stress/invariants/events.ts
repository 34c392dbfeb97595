import { excludeDeleted, selectDocuments } from './aggregation';

function listParticipants(participations, { id, hostId }) {
  return selectDocuments(participations, { eventId: id, status: 'going' }).filter(
    ({ userId }) => userId !== hostId,
  );
}

function listUserIds(documents) {
  return documents.map(({ userId }) => userId).sort();
}

export const EVENT_INVARIANTS = {
  *"each event's count equals its participants"({ events, participations }) {
    for (const event of events) {
      yield [event.id, event.participantCount, listParticipants(participations, event).length];
    }
  },

  *"exactly a finished event's checked-in participants have its minutes confirmed"(database) {
    for (const event of excludeDeleted(database.events)) {
      const confirmations = selectDocuments(database.confirmations, { eventId: event.id });
      const attendees = listParticipants(database.participations, event).filter(
        ({ checkIn }) => checkIn && event.result,
      );
      yield [event.id, listUserIds(confirmations), listUserIds(attendees)];
      for (const { id, minutes } of confirmations) yield [id, minutes, event.result.minutes];
    }
  },

  *'each participant of a cancelled event is notified once'({
    events,
    participations,
    notifications,
  }) {
    for (const event of events) {
      const rows = selectDocuments(notifications, { targetId: event.id, notice: 'cancelled' });
      const participants = listParticipants(participations, event);
      const counts = participants.map(({ userId }) => selectDocuments(rows, { userId }).length);
      yield [event.id, counts, counts.map(() => Number(event.state === 'cancelled'))];
    }
  },

  *'a deleted member has no event, participation or confirmation'(database) {
    for (const { id } of selectDocuments(database.users, { status: 'deleted' })) {
      const records = [...database.events, ...database.participations, ...database.confirmations];
      yield [id, records.filter(({ userId, hostId }) => userId === id || hostId === id), []];
    }
  },
};
