import { omitBlockedActors } from './omitBlockedActors';

test.each([
  [{ type: 'comment', actorId: 'blocked' }, []],
  [{ type: 'tip', actorId: 'other' }, [{ type: 'tip', actorId: 'other' }]],
  [{ type: 'like', actorIds: ['blocked'] }, []],
  [{ type: 'like', actorIds: ['blocked', 'other'] }, [{ type: 'like', actorIds: ['other'] }]],
  [{ type: 'rank-up' }, [{ type: 'rank-up' }]],
])('omitBlockedActors turns %j into %j', (notification, expected) => {
  expect(omitBlockedActors([notification], new Set(['blocked']))).toEqual(expected);
});
