rules_version = '2';

// Whatever no rule allows is denied. A client writes only documents that it owns; sessions, roles, counts and
// statuses change only in Cloud Functions. A written document has exactly its listed fields, with null for an absent
// value. The limits and key lists repeat those of src/domain, and tests/rules fails when the two differ.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Callers

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getProfilePath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    // Fails, and so denies the request, when the profile does not exist.
    function getProfile() {
      return get(getProfilePath()).data;
    }

    // The token of a deleted account stays valid for up to an hour, so every write also needs the profile.
    function isExistingUser(userId) {
      return isUser(userId) && exists(getProfilePath());
    }

    function isUnsuspendedUser(userId) {
      return isUser(userId) && !getProfile().isSuspended;
    }

    // A revoked claim stays in the token just as long, so the profile must confirm it.
    function isModerator() {
      return isSignedIn() && request.auth.token.get('moderator', false) == true && getProfile().isModerator;
    }

    // ---- Values

    function hasExactFields(data, fieldNames) {
      return data.keys().toSet() == fieldNames.toSet();
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isDisplayName(value) {
      return isText(value, 2, 30) && value.matches('\\S+( \\S+)*');
    }

    function isUuid(value) {
      return value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isRating(value) {
      return isIntegerInRange(value, 1, 5);
    }

    function getPost(postId) {
      return get(/databases/$(database)/documents/posts/$(postId)).data;
    }

    // ---- Profiles, with the journal and the block list

    match /users/{userId} {
      allow read: if isUser(userId) || isModerator();
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName'])
        && isDisplayName(request.resource.data.displayName);

      // There is no delete: a deletion is an update to a tombstone, which the user's other phones can pull.
      match /cookEntries/{entryId} {
        function isValidEntry(entry) {
          return hasExactFields(entry, [
              'userId', 'dishId', 'mood', 'cookedOn', 'note', 'rating',
              'createdAt', 'updatedAt', 'isDeleted', 'syncedAt'
            ])
            && entry.userId == userId
            && isText(entry.dishId, 1, 80)
            && entry.mood in ['healthyish', 'fancy', 'honest', 'comfort', 'bulgarian']
            && entry.cookedOn.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
            && entry.isDeleted is bool
            && (entry.note == null || (!entry.isDeleted && isText(entry.note, 0, 280)))
            && (entry.rating == null || isRating(entry.rating))
            && entry.createdAt is int
            && entry.updatedAt is int
            && entry.syncedAt == request.time;
        }

        allow read: if isUser(userId);
        allow create: if isExistingUser(userId) && isValidEntry(request.resource.data);
        // A phone derives an entry's storage key from createdAt, so a change would store the entry twice.
        allow update: if isExistingUser(userId) && isValidEntry(request.resource.data)
          && request.resource.data.createdAt == resource.data.createdAt
          && request.resource.data.updatedAt >= resource.data.updatedAt;
      }

      match /blockedUsers/{blockedUserId} {
        function isValidBlock(block) {
          return hasExactFields(block, ['blockedUserId', 'displayName', 'blockedAt'])
            && block.blockedUserId == blockedUserId
            && block.blockedUserId != userId
            && isDisplayName(block.displayName)
            && block.blockedAt == request.time;
        }

        allow read: if isUser(userId);
        // A block that arrived after the blocked account's deletion would store its id and name again.
        allow create, update: if isExistingUser(userId) && isValidBlock(request.resource.data)
          && exists(/databases/$(database)/documents/users/$(blockedUserId));
        allow delete: if isExistingUser(userId);
      }
    }

    // ---- Couples

    match /sessions/{sessionId} {
      function getSession() {
        return get(/databases/$(database)/documents/sessions/$(sessionId)).data;
      }

      function isPartner(session) {
        return isUser(session.hostId) || isUser(session.guestId);
      }

      // A missing session is readable, so that a phone can tell a deleted one from a refused read.
      allow get: if isSignedIn() && (resource == null || isPartner(resource.data));

      match /swipes/{swipeId} {
        function isOpenForSwipes(session) {
          return session.status in ['active', 'matched'] && request.time < session.expiresAt;
        }

        function isValidSwipe(swipe, session) {
          return hasExactFields(swipe, ['sessionId', 'userId', 'dishId', 'liked', 'at'])
            && swipeId == swipe.userId + '_' + swipe.dishId
            && swipe.sessionId == sessionId
            && swipe.dishId in session.dishIds
            && swipe.liked is bool
            && swipe.at == request.time;
        }

        function canWriteSwipe(swipe) {
          let session = getSession();
          return isExistingUser(swipe.userId) && isPartner(session)
            && isOpenForSwipes(session) && isValidSwipe(swipe, session);
        }

        allow read: if isPartner(getSession());
        allow create: if canWriteSwipe(request.resource.data);
        // A retry repeats a swipe and Undo turns a skip into a like. A like is final, since it may be part of a match.
        allow update: if canWriteSwipe(request.resource.data) && (request.resource.data.liked || !resource.data.liked);
      }

      // A heartbeat is accepted after expiry too: its lastSeenAt is how a phone learns the server's time.
      match /presence/{userId} {
        function isValidHeartbeat(heartbeat) {
          return hasExactFields(heartbeat, ['lastSeenAt', 'swipeCount'])
            && heartbeat.lastSeenAt == request.time
            && isIntegerInRange(heartbeat.swipeCount, 0, 1000);
        }

        allow read: if isPartner(getSession());
        allow create, update: if isExistingUser(userId) && isPartner(getSession())
          && isValidHeartbeat(request.resource.data);
      }
    }

    // ---- Feed

    // One request may evaluate 1,000 expressions, and a post with five photos and a recipe uses most of them.
    match /posts/{postId} {
      function isValidPhoto(photo, urlPattern) {
        // Reading a missing field fails, so size() == 4 completes the check of the field set.
        return photo.size() == 4
          && photo.fileId.matches('.{1,256}')
          && photo.url.matches(urlPattern) && photo.url.size() <= 2000
          && photo.width is int && photo.width >= 1 && photo.width <= 2048
          && photo.height is int && photo.height >= 1 && photo.height <= 2048;
      }

      // The pattern keeps an author from making readers load an arbitrary address. Rules have no loops.
      function isValidPhotoList(photos) {
        let urlPattern = get(/databases/$(database)/documents/config/media).data.photoUrlPattern;
        let count = photos.size();
        return photos is list && count >= 1 && count <= 5
          && isValidPhoto(photos[0], urlPattern)
          && (count < 2 || isValidPhoto(photos[1], urlPattern))
          && (count < 3 || isValidPhoto(photos[2], urlPattern))
          && (count < 4 || isValidPhoto(photos[3], urlPattern))
          && (count < 5 || isValidPhoto(photos[4], urlPattern));
      }

      // Checks all the elements at once. Only strings without a line break survive join and split unchanged.
      function isLineList(lines, maxCount, linePattern) {
        let text = lines.join('\n');
        return lines == []
          || (lines.size() <= maxCount && text.split('\n') == lines && (text + '\n').matches(linePattern));
      }

      function isValidRecipe(recipe) {
        return recipe.size() == 3
          && isLineList(recipe.ingredients, 40, '(.{1,120}\n)+')
          && isLineList(recipe.steps, 30, '(.{1,500}\n)+')
          && (recipe.servings == null || isIntegerInRange(recipe.servings, 1, 100));
      }

      function isValidContent(post) {
        return isText(post.dishName, 2, 60)
          && post.cuisine in [
            'bulgarian', 'italian', 'japanese', 'greek', 'turkish', 'balkan', 'american', 'chinese',
            'french', 'mexican', 'indian', 'spanish', 'middle_eastern', 'asian', 'other'
          ]
          && isRating(post.rating)
          && post.placeType in ['venue', 'home']
          && (post.placeType == 'venue' ? isText(post.venueName, 1, 80) : post.venueName == null)
          && isText(post.city, 1, 80)
          // lower() ignores Cyrillic, so cityKey cannot be compared with city.
          && isText(post.cityKey, 1, 80)
          && (post.cityGeoId == null || post.cityGeoId is int)
          && isText(post.text, 0, 1000)
          && isValidPhotoList(post.photos)
          && (post.recipe == null || isValidRecipe(post.recipe));
      }

      function canWritePost(post) {
        return isUnsuspendedUser(post.authorId)
          && hasExactFields(post, [
            'authorId', 'authorName', 'dishName', 'cuisine', 'rating', 'placeType', 'venueName', 'city', 'cityKey',
            'cityGeoId', 'text', 'photos', 'recipe', 'status', 'hiddenReason', 'reportCount', 'createdAt', 'updatedAt'
          ])
          && post.authorName == getProfile().displayName
          && post.updatedAt == request.time
          && isValidContent(post);
      }

      function isInInitialState(post) {
        return post.status == 'visible' && post.hiddenReason == null && post.reportCount == 0
          && post.createdAt == request.time;
      }

      // A missing post can be read and deleted, so that a retry after a lost reply succeeds.
      allow get: if isSignedIn() && resource == null;
      allow read: if isSignedIn()
        && (resource.data.status == 'visible' || isUser(resource.data.authorId) || isModerator());
      // With a free choice of id, an author could create a post that no report or moderatePost call can name.
      allow create: if isUuid(postId) && isInInitialState(request.resource.data) && canWritePost(request.resource.data);
      allow update: if !request.resource.data.diff(resource.data).affectedKeys()
          .hasAny(['authorId', 'status', 'hiddenReason', 'reportCount', 'createdAt'])
        && canWritePost(request.resource.data);
      allow delete: if isExistingUser(resource == null ? request.auth.uid : resource.data.authorId);
    }

    // The id is {userId}_{postId}, which names the owner even when the document is missing.
    match /savedRecipes/{savedRecipeId} {
      function isOwnSavedRecipe() {
        return isSignedIn()
          && (resource == null ? savedRecipeId.matches(request.auth.uid + '_.+') : isUser(resource.data.userId));
      }

      function isValidSavedRecipe(savedRecipe) {
        let post = getPost(savedRecipe.postId);
        return hasExactFields(savedRecipe, ['userId', 'postId', 'savedAt'])
          && savedRecipeId == savedRecipe.userId + '_' + savedRecipe.postId
          && savedRecipe.savedAt == request.time
          && post.status == 'visible'
          && post.recipe != null;
      }

      allow get: if isOwnSavedRecipe();
      allow list: if isUser(resource.data.userId);
      allow create, update: if isExistingUser(request.resource.data.userId)
        && isValidSavedRecipe(request.resource.data);
      allow delete: if isOwnSavedRecipe() && exists(getProfilePath());
    }

    // The id is {postId}_{reporterId}, and a report cannot be updated or deleted, so a user reports a post once.
    match /reports/{reportId} {
      function isValidReport(report) {
        let post = getPost(report.postId);
        return hasExactFields(report, ['postId', 'reporterId', 'reason', 'comment', 'status', 'createdAt'])
          && reportId == report.postId + '_' + report.reporterId
          && report.reason in ['spam', 'offensive', 'not_food', 'other']
          && (report.comment == null || isText(report.comment, 0, 500))
          && report.status == 'open'
          && report.createdAt == request.time
          && post.status == 'visible'
          && post.authorId != report.reporterId;
      }

      allow get: if isSignedIn() && resource == null && reportId.matches('.+_' + request.auth.uid);
      allow read: if isUser(resource.data.reporterId) || isModerator();
      allow create: if isUnsuspendedUser(request.resource.data.reporterId) && isValidReport(request.resource.data);
    }

    // config, sessionCodes, latestSessions, signInCodes and rateLimits have no rule: only the server uses them.
  }
}
