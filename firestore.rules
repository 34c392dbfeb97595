rules_version = '2';

// Whatever is not allowed here is denied. Points, ranks, roles, statuses and counts are written
// only by Cloud Functions, which bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    // A user's id and authId are both their Auth uid.
    function isOwner(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getProfile(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function getOwnProfile() {
      return getProfile(request.auth.uid);
    }

    function isActiveOwner(userId) {
      return isOwner(userId) && getOwnProfile().status == 'active';
    }

    function isModerator() {
      return isSignedIn() && getOwnProfile().role == 'moderator' && getOwnProfile().status == 'active';
    }

    function hasLimit(maxCount) {
      return request.query.limit <= maxCount;
    }

    function canViewUser(user) {
      return isSignedIn() && ((user.status == 'active' && user.isUnderReview == false) || isModerator());
    }

    match /users/{userId} {
      allow get: if isOwner(userId) || canViewUser(resource.data);
      allow list: if canViewUser(resource.data) && hasLimit(30);
    }

    match /settings/{userId} {
      function isValidRoutine(routine) {
        return routine.keys().hasOnly(['category', 'text', 'minutes', 'place', 'audience', 'sortIndex', 'lastPostedDate'])
          && routine.category.matches('litter|patrol|helping|environment|children|elderly|animals|disaster|traffic|education|community')
          && routine.text is string && routine.text.size() <= 20000
          && routine.minutes is int && routine.minutes >= 5 && routine.minutes <= 720
          && (routine.place == null || routine.place.keys().hasOnly(['label', 'landmark', 'isNearby']))
          && routine.audience in ['public', 'private']
          && routine.sortIndex is int && math.abs(routine.sortIndex) <= 1000000
          && (routine.lastPostedDate == null || routine.lastPostedDate.matches('[0-9-]{10}'));
      }

      function areValidRoutines(routines) {
        return routines.size() <= 5
          && (routines.size() < 1 || isValidRoutine(routines[0]))
          && (routines.size() < 2 || isValidRoutine(routines[1]))
          && (routines.size() < 3 || isValidRoutine(routines[2]))
          && (routines.size() < 4 || isValidRoutine(routines[3]))
          && (routines.size() < 5 || isValidRoutine(routines[4]));
      }

      function isValidSettings(settings) {
        return settings.keys().hasOnly(['language', 'pushLikes', 'pushComments', 'pushTips', 'pushRankUps', 'pushEvents', 'defaultAudience', 'townCode', 'routines'])
          && areValidRoutines(settings.get('routines', {}).values())
          && settings.get('language', 'ja') in ['en', 'ja']
          && (settings.get('townCode', null) == null || settings.townCode.matches('(0[1-9]|[1-3][0-9]|4[0-7])([0-9]{3})?'))
          && settings.get('defaultAudience', 'public') in ['public', 'private']
          && settings.get('pushLikes', true) is bool
          && settings.get('pushComments', true) is bool
          && settings.get('pushTips', true) is bool
          && settings.get('pushEvents', true) is bool
          && settings.get('pushRankUps', true) is bool;
      }

      allow get: if isOwner(userId);
      allow create, update: if isActiveOwner(userId) && isValidSettings(request.resource.data);
    }

    match /statistics/{userId} {
      allow get: if isOwner(userId) || (isSignedIn() && canViewUser(getProfile(userId)));
    }

    match /ownStatistics/{userId} {
      allow get: if isOwner(userId);
    }

    // An outdated app reads this before sign-in too.
    match /minimumVersions/{platform} {
      allow get: if true;
    }

    match /histograms/{histogramId} {
      allow get: if isSignedIn();
    }

    match /celebrations/{userId} {
      allow get: if isOwner(userId);
      allow create, update: if isActiveOwner(userId)
        && request.resource.data.keys().hasOnly(['shownIds'])
        && request.resource.data.shownIds is list
        && request.resource.data.shownIds.join(',').size() <= 20000;
    }

    match /dailyPostCounts/{userId} {
      allow get: if isOwner(userId);
    }

    match /posts/{postId} {
      function canReadPost() {
        return isSignedIn() && (resource.data.status == 'visible' || isOwner(resource.data.authorId));
      }

      allow get: if canReadPost();
      allow list: if canReadPost() && hasLimit(100);
    }

    match /areaTotals/{totalId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && hasLimit(50);
    }

    match /likes/{likeId} {
      allow list: if isOwner(resource.data.userId) && hasLimit(50);
    }

    match /comments/{commentId} {
      function canReadCommentedPost() {
        let post = get(/databases/$(database)/documents/posts/$(resource.data.postId)).data;
        return post.status == 'visible' || (post.status in ['hidden', 'private'] && isOwner(post.authorId));
      }

      function canReadComment() {
        return isOwner(resource.data.authorId)
          || (isSignedIn() && resource.data.status == 'visible' && canReadCommentedPost());
      }

      allow get: if canReadComment();
      allow list: if canReadComment() && hasLimit(100);
    }

    match /events/{eventId} {
      function canReadEvent() {
        return isSignedIn() && (resource.data.status == 'visible' || isOwner(resource.data.hostId));
      }

      allow get: if canReadEvent();
      allow list: if canReadEvent() && hasLimit(100);
    }

    match /checkInCodes/{eventId} {
      allow get: if isOwner(resource.data.hostId);
    }

    match /participations/{participationId} {
      allow list: if isOwner(resource.data.userId) && hasLimit(100);
      // No limit: the host ticks from the whole list, also offline.
      allow list: if isOwner(resource.data.hostId) && resource.data.status == 'going';
    }

    match /confirmations/{confirmationId} {
      allow list: if isOwner(resource.data.userId) && hasLimit(100);
    }

    match /blocks/{blockId} {
      function isValidBlock(block) {
        return block.keys().hasOnly(['blockerId', 'blockedId', 'userIds'])
          && blockId == block.blockerId + '_' + block.blockedId
          && block.userIds == [block.blockerId, block.blockedId]
          && block.blockedId != block.blockerId
          && getProfile(block.blockedId).status != 'deleted';
      }

      allow create, update: if isActiveOwner(request.resource.data.blockerId) && isValidBlock(request.resource.data);
      allow delete: if isActiveOwner(blockId.split('_')[0]);
    }

    match /blockLists/{userId} {
      allow get: if isOwner(userId);
    }

    // A moderator never reads the reports on themself, because those name the reporters.
    function canReview() {
      return isModerator() && resource.data.ownerId != request.auth.uid;
    }

    match /reports/{reportId} {
      allow list: if canReview() && hasLimit(30);
    }

    match /moderationCases/{caseId} {
      allow list: if canReview() && hasLimit(100);
    }

    match /ledger/{rowId} {
      allow list: if isOwner(resource.data.userId) && hasLimit(50);
    }

    match /wallets/{userId} {
      allow get: if isOwner(userId);
    }

    match /purchases/{purchaseId} {
      allow list: if isOwner(resource.data.userId) && hasLimit(50);
    }

    match /tips/{tipId} {
      allow list: if (isOwner(resource.data.fromId) || isOwner(resource.data.toId)) && hasLimit(50);
    }

    match /payouts/{payoutId} {
      allow list: if isOwner(resource.data.userId) && hasLimit(50);
    }

    match /payoutAccounts/{userId} {
      allow get: if isOwner(userId);
    }

    match /leaderboards/{period}/scores/{userId} {
      allow list: if isSignedIn() && resource.data.isListed == true && hasLimit(50);
    }

    match /notifications/{notificationId} {
      allow list: if isOwner(resource.data.userId) && hasLimit(100);
      allow update: if isOwner(resource.data.userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['read'])
        && request.resource.data.read == true;
    }
  }
}
