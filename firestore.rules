rules_version = '2';

// docs/data.md describes each collection. Numeric limits equal those in core/src/limits.ts.
// Each distinct document passed to get(), getAfter() or exists() is billed as one read per request.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function getPath(collectionName, documentId) {
      return /databases/$(database)/documents/$(collectionName)/$(documentId);
    }

    function getMembershipPath(classId) {
      return getPath('memberships', classId + '_' + request.auth.uid);
    }

    // An email code revokes an unverified account's other sign-ins, but their ID tokens last up to an hour.
    // Those tokens all predate the verification. A null request.auth is an error, which denies the request.
    function hasValidToken() {
      return request.auth.token.get('email_verified', false) == true
        || !exists(getPath('revocations', request.auth.uid));
    }

    // A deleted account's ID tokens also last up to an hour. Only a user record can be created without a membership.
    function isActiveAccount() {
      return !exists(getPath('deletedAccounts', hashing.sha256(request.auth.uid).toHexString().lower()));
    }

    function isUser(userId) {
      return request.auth.uid == userId && hasValidToken();
    }

    function isMember(classId) {
      return exists(getMembershipPath(classId)) && hasValidToken();
    }

    function isClassOwner(classId) {
      return isUser(get(getPath('classes', classId)).data.ownerId);
    }

    // Fields. Reading a missing field is an error, so each field that a rule checks is also required.

    function hasOnlyFields(names) {
      return request.resource.data.keys().hasOnly(names);
    }

    function changesOnlyFields(names) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(names);
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int && isNumberInRange(value, minimum, maximum);
    }

    // Comparing a number with another type is an error.
    function isNumberInRange(value, minimum, maximum) {
      return value >= minimum && value <= maximum;
    }

    function isBoundedList(value, minSize, maxSize) {
      return value is list && isNumberInRange(value.size(), minSize, maxSize);
    }

    // Counts code points, as the schemas do. size() would count an emoji as two.
    function isBoundedString(value, minSize, maxSize) {
      return value.matches('(?s).{' + string(minSize) + ',' + string(maxSize) + '}');
    }

    function isName(value) {
      return isBoundedString(value, 1, 60) && value.trim() != '';
    }

    // Sheets: parts and full scores

    function isSheetUpdate(extraFields) {
      let sheet = request.resource.data;
      return isClassOwner(resource.data.classId)
        && changesOnlyFields(extraFields.concat([
          'orientation', 'linesPerPage', 'beatsPerMeasure', 'setupComplete',
          'layoutVersion', 'lineCount', 'measureCount', 'updatedAt'
        ]))
        && sheet.orientation in ['portrait', 'landscape']
        && isIntegerInRange(sheet.linesPerPage, 1, 20)
        && isIntegerInRange(sheet.beatsPerMeasure, 1, 24)
        && sheet.setupComplete is bool
        && (isBoundedString(sheet.layoutVersion, 1, 128) || (sheet.layoutVersion == null && !sheet.setupComplete))
        && isIntegerInRange(sheet.lineCount, 0, 12000)
        // 5,000 measures and a pickup.
        && isIntegerInRange(sheet.measureCount, 0, 5001)
        && sheet.updatedAt == request.time;
    }

    function getSheetClassId(collectionName, sheetId) {
      return get(getPath(collectionName, sheetId)).data.classId;
    }

    function isLayoutRowWrite(collectionName, sheetId) {
      let row = request.resource.data;
      let sheet = getAfter(getPath(collectionName, sheetId)).data;
      return isClassOwner(sheet.classId)
        && row.partId == sheetId
        && row.layoutVersion is string
        && row.layoutVersion == sheet.layoutVersion
        && isIntegerInRange(row.pageIndex, 0, sheet.pageCount - 1);
    }

    function isPageSettingWrite(collectionName, sheetId, rowId) {
      let row = request.resource.data;
      return isLayoutRowWrite(collectionName, sheetId)
        && hasOnlyFields(['partId', 'layoutVersion', 'pageIndex', 'rotation'])
        && rowId == string(row.pageIndex)
        && row.rotation in [0, 90, 180, 270];
    }

    function isLineSettingWrite(collectionName, sheetId, rowId) {
      let row = request.resource.data;
      return isLayoutRowWrite(collectionName, sheetId)
        && hasOnlyFields([
          'partId', 'layoutVersion', 'pageIndex', 'lineIndex', 'measures',
          'topFraction', 'bottomFraction', 'leftFraction', 'rightFraction', 'skew',
          'barlines', 'measuresPerBar', 'repeatStarts', 'repeatEnds', 'source', 'doubtful'
        ])
        && rowId == string(row.pageIndex) + '_' + string(row.lineIndex)
        && isIntegerInRange(row.lineIndex, 0, 39)
        && isIntegerInRange(row.measures, 1, 5000)
        && isNumberInRange(row.topFraction, 0, 1)
        && isNumberInRange(row.bottomFraction, 0, 1)
        && isNumberInRange(row.leftFraction, 0, 1)
        && isNumberInRange(row.rightFraction, 0, 1)
        && isNumberInRange(row.skew, -1, 1)
        && isBoundedList(row.barlines, 0, 65)
        && isBoundedList(row.measuresPerBar, 0, 64)
        && isBoundedList(row.repeatStarts, 0, 64)
        && isBoundedList(row.repeatEnds, 0, 64)
        && row.source in ['detected', 'manual']
        && row.doubtful is bool;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow create: if isUser(userId)
        && isActiveAccount()
        && hasOnlyFields(['displayName', 'createdAt'])
        && isName(request.resource.data.displayName)
        && request.resource.data.createdAt == request.time;
      allow update: if isUser(userId)
        && changesOnlyFields(['displayName'])
        && isName(request.resource.data.displayName);
    }

    match /classes/{classId} {
      allow get: if isMember(classId);
      allow update: if isUser(resource.data.ownerId)
        && changesOnlyFields(['name', 'archived'])
        && isName(request.resource.data.name)
        && request.resource.data.archived is bool;
    }

    match /memberships/{membershipId} {
      function getClassId() {
        return membershipId.split('_')[0];
      }

      function isOwnMembership() {
        return isUser(membershipId.split('_')[1]);
      }

      function getChosenPart() {
        return get(getPath('parts', request.resource.data.partId)).data;
      }

      allow read: if isUser(resource.data.userId) || isClassOwner(resource.data.classId);
      allow update: if isOwnMembership()
        && changesOnlyFields(['partId', 'instrument'])
        && (request.resource.data.partId == null || getChosenPart().classId == getClassId())
        && (request.resource.data.instrument == null || isName(request.resource.data.instrument));
      allow delete: if isOwnMembership() && resource.data.role == 'student';

      match /picks/{pieceId} {
        allow read: if isOwnMembership() || isClassOwner(getClassId());
        allow create, update: if isOwnMembership()
          && isMember(getClassId())
          && hasOnlyFields(['partId'])
          && getChosenPart().classId == getClassId()
          && getChosenPart().pieceId == pieceId;
        allow delete: if isOwnMembership();
      }
    }

    match /pieces/{pieceId} {
      allow read: if isMember(resource.data.classId);
      allow update: if isClassOwner(resource.data.classId)
        && changesOnlyFields(['title', 'order', 'lastMeasure'])
        && isName(request.resource.data.title)
        && isNumberInRange(request.resource.data.order, 0, 1000000)
        && isIntegerInRange(request.resource.data.lastMeasure, 0, 5000);
    }

    match /parts/{sheetId} {
      allow read: if isMember(resource.data.classId);
      allow update: if isSheetUpdate(['instrument']) && isName(request.resource.data.instrument);

      match /pageSettings/{rowId} {
        allow read: if isMember(getSheetClassId('parts', sheetId));
        allow create, update: if isPageSettingWrite('parts', sheetId, rowId);
        allow delete: if isClassOwner(getSheetClassId('parts', sheetId));
      }

      match /lineSettings/{rowId} {
        allow read: if isMember(getSheetClassId('parts', sheetId));
        allow create, update: if isLineSettingWrite('parts', sheetId, rowId);
        allow delete: if isClassOwner(getSheetClassId('parts', sheetId));
      }
    }

    match /scoreFiles/{sheetId} {
      allow read: if isMember(resource.data.classId);
      allow update: if isSheetUpdate([]);

      match /pageSettings/{rowId} {
        allow read: if isMember(getSheetClassId('scoreFiles', sheetId));
        allow create, update: if isPageSettingWrite('scoreFiles', sheetId, rowId);
        allow delete: if isClassOwner(getSheetClassId('scoreFiles', sheetId));
      }

      match /lineSettings/{rowId} {
        allow read: if isMember(getSheetClassId('scoreFiles', sheetId));
        allow create, update: if isLineSettingWrite('scoreFiles', sheetId, rowId);
        allow delete: if isClassOwner(getSheetClassId('scoreFiles', sheetId));
      }
    }

    match /liveSessions/{sessionId} {
      allow get: if isMember(resource.data.classId);

      // Heartbeats are most of a rehearsal's requests, so updating and reading one's own costs no look-up.
      // Removing a member or ending the session deletes the document, and creating it again is checked.
      match /presence/{deviceId} {
        function getSession() {
          return get(getPath('liveSessions', sessionId)).data;
        }

        function isOwnPresence() {
          return resource.data.userId == request.auth.uid;
        }

        function isHeartbeat() {
          let presence = request.resource.data;
          return hasOnlyFields(['userId', 'readiness', 'heartbeatAt'])
            && presence.userId == request.auth.uid
            && presence.readiness in ['ready', 'downloading', 'syncing', 'noPart']
            && presence.heartbeatAt == request.time;
        }

        allow get, delete: if request.auth != null && (resource == null || isOwnPresence());
        allow list: if isUser(getSession().startedBy);
        allow create: if isHeartbeat() && isMember(getSession().classId) && getSession().state != 'ended';
        allow update: if isHeartbeat() && isOwnPresence();
      }
    }

    match /markings/{markingId} {
      function getMarkedSheet(sheetId) {
        let collectionName = exists(getPath('parts', sheetId)) ? 'parts' : 'scoreFiles';
        return get(getPath(collectionName, sheetId)).data;
      }

      function isMarkingWrite() {
        let marking = request.resource.data;
        let sheet = getMarkedSheet(marking.partId);
        return marking.authorId == request.auth.uid
          && isMember(marking.classId)
          && hasOnlyFields([
            'classId', 'partId', 'storageKey', 'pageIndex', 'authorId', 'shared', 'tool', 'points', 'text'
          ])
          && marking.classId == sheet.classId
          && marking.storageKey == sheet.storageKey
          && isIntegerInRange(marking.pageIndex, 0, sheet.pageCount - 1)
          && marking.shared is bool
          && (marking.shared == false || isClassOwner(marking.classId))
          && marking.tool in ['pen', 'highlighter', 'text']
          && isBoundedList(marking.points, 2, 2000)
          && isBoundedString(marking.text, 0, 40);
      }

      allow read: if isMember(resource.data.classId)
        && (resource.data.authorId == request.auth.uid || resource.data.shared == true);
      allow create: if isMarkingWrite();
      allow update: if isMarkingWrite() && resource.data.authorId == request.auth.uid;
      allow delete: if request.auth != null && (resource == null || isUser(resource.data.authorId));
    }
  }
}
