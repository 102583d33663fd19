rules_version = '2';

// Only a document's owner can write it. Rosters, roles, counts and read marks are written only by Functions.
service cloud.firestore {
  match /databases/{database}/documents/facilities/{facilityId} {
    function getFacility() {
      return get(/databases/$(database)/documents/facilities/$(facilityId)).data;
    }

    function getPath(collectionName, documentId) {
      return /databases/$(database)/documents/facilities/$(facilityId)/$(collectionName)/$(documentId);
    }

    function getData(collectionName, documentId) {
      return get(getPath(collectionName, documentId)).data;
    }

    function isCaller(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function getCaller() {
      return getData('staff', request.auth.uid);
    }

    // An ID token outlives a password reset by up to an hour, so sign-ins older than minAuthTime are refused.
    function hasAccess(staffUser) {
      return staffUser.active == true
        && staffUser.mustChangePassword == false
        && request.auth.token.get('auth_time', 0) >= staffUser.get('minAuthTime', 0);
    }

    function isStaff() {
      return request.auth != null && exists(getPath('staff', request.auth.uid)) && hasAccess(getCaller());
    }

    function isAdmin() {
      return isStaff() && getCaller().role == 'admin';
    }

    function isOnClassTeam(classId) {
      return isStaff() && (getCaller().role == 'admin' || classId in getCaller().classIds);
    }

    function isGuardian() {
      return request.auth != null
        && exists(getPath('guardians', request.auth.uid))
        && getData('guardians', request.auth.uid).childIds.size() > 0;
    }

    function isGuardianOf(childId) {
      return request.auth != null && request.auth.uid in getData('children', childId).guardianIds;
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function isLocalDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isTimeOfDay(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    // A time fixed on a device. It can be old, after an offline spell, but at most 5 minutes ahead.
    function isDeviceTime(value) {
      return value is timestamp && value <= request.time + duration.value(5, 'm');
    }

    function changesOnlyPushToken() {
      return changesOnly(['pushToken']) && isOptionalText(request.resource.data.get('pushToken', null), 4096);
    }

    allow get: if isStaff() || isGuardian();

    match /classes/{classId} {
      allow read: if isStaff();
    }

    match /children/{childId} {
      allow read: if isStaff();
    }

    match /staff/{uid} {
      // A disabled user reads their own document, which is how their device learns to sign out.
      allow get: if isCaller(uid) || isStaff();
      allow list: if isStaff();
      allow update: if isCaller(uid) && isStaff() && changesOnlyPushToken();
    }

    match /guardians/{uid} {
      allow get: if isCaller(uid) || isStaff();
      allow list: if isStaff();
      allow update: if isCaller(uid) && changesOnlyPushToken();
    }

    // The owner is the class team. Every write appends exactly one history line in the caller's name.
    match /attendance/{dayId} {
      function isOwnLine(line) {
        return hasExactKeys(line, ['id', 'at', 'by', 'change', 'intent'])
          && isCaller(line.by)
          && isDeviceTime(line.at)
          && isText(line.id, 128)
          && isText(line.change, 600)
          && isText(line.intent, 32);
      }

      function appendsOwnLine(history, previous) {
        return isList(history, 1000)
          && history.size() == previous.size() + 1
          && history == previous.concat([history[previous.size()]])
          && isOwnLine(history[previous.size()]);
      }

      function hasTimesForStatus(day) {
        return day.status == 'present' ? isDeviceTime(day.arrivedAt) && day.departedAt == null
          : day.status == 'departed' ? day.arrivedAt is timestamp && isDeviceTime(day.departedAt) && day.departedAt > day.arrivedAt
          : day.status in ['expected', 'absent'] && day.arrivedAt == null && day.departedAt == null;
      }

      function isValidDay(day) {
        return hasTimesForStatus(day)
          && isList(day.earlierVisits, 100)
          && isOptionalText(day.collectedBy, 200)
          && isOptionalText(day.absenceReason, 200)
          && isOptionalText(day.pickupNote, 500);
      }

      function isOptionalTime(value) {
        return value == null || isTimeOfDay(value);
      }

      // The midnight job leaves an existing day alone, so one made in advance would decide that day's register.
      // A day lasts at most 25 hours. A date outside `dayEnds` is past or far ahead, which its UTC start tells apart.
      function hasDayBegun(date) {
        let parts = date.split('-');
        let utcStart = timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]));
        return isDeviceTime(getFacility().dayEnds.get(date, utcStart) - duration.value(25, 'h'));
      }

      function isValidNewDay(day, child) {
        return hasExactKeys(day, ['id', 'childId', 'childName', 'classId', 'date', 'booked', 'expectedIn', 'expectedOut',
            'status', 'arrivedAt', 'departedAt', 'collectedBy', 'earlierVisits', 'absenceReason', 'pickupNote', 'history'])
          && isLocalDate(day.date)
          && hasDayBegun(day.date)
          && day.id == dayId
          && dayId == day.childId + '_' + day.date
          && day.classId == child.classId
          && day.childName == child.name
          && day.booked is bool
          && isOptionalTime(day.expectedIn)
          && isOptionalTime(day.expectedOut);
      }

      allow read: if isStaff();
      allow create: if isOnClassTeam(request.resource.data.classId)
        && isValidNewDay(request.resource.data, getData('children', request.resource.data.childId))
        && isValidDay(request.resource.data)
        && appendsOwnLine(request.resource.data.history, []);
      allow update: if isOnClassTeam(resource.data.classId)
        && changesOnly(['status', 'arrivedAt', 'departedAt', 'collectedBy', 'earlierVisits', 'absenceReason', 'pickupNote', 'history'])
        && isValidDay(request.resource.data)
        && appendsOwnLine(request.resource.data.history, resource.data.history);
    }

    // The owner is the author, who can create and delete a post. Only Functions update one, with its receipts.
    match /staffPosts/{postId} {
      function isOwnImage(path) {
        return isText(path, 512)
          && path.matches('facilities/' + facilityId + '/staffPosts/' + request.auth.uid + '/[A-Za-z0-9-]+[.](jpg|png)');
      }

      function isValidPost(post) {
        return hasExactKeys(post, ['id', 'facilityId', 'authorId', 'text', 'imagePath', 'classIds', 'audienceKeys',
            'handover', 'createdAt', 'postedAt', 'seenBy', 'acknowledgedBy'])
          && post.id == postId
          && postId.matches('[A-Za-z0-9-]{1,128}')
          && post.facilityId == facilityId
          && isText(post.text, 2000)
          && post.text.trim().size() > 0
          && (post.imagePath == null || isOwnImage(post.imagePath))
          && isList(post.classIds, 200)
          && post.audienceKeys == (post.classIds.size() == 0 ? ['*'] : post.classIds).concat([post.authorId])
          && post.handover is bool
          && isDeviceTime(post.createdAt)
          && post.postedAt == request.time
          && post.seenBy == {}
          && post.acknowledgedBy == {};
      }

      allow read: if isStaff();
      allow create: if isStaff() && isCaller(request.resource.data.authorId) && isValidPost(request.resource.data);
      allow delete: if isStaff() && isCaller(resource.data.authorId);
    }

    // The id is a secret with which a signed-out device releases its push token, so no client reads these.
    match /pushRegistrations/{registrationId} {
      function isOwnRegistration(registration) {
        return hasExactKeys(registration, ['uid', 'token']) && isCaller(registration.uid) && isText(registration.token, 4096);
      }

      allow create: if isStaff() && isOwnRegistration(request.resource.data);
      allow update: if isStaff() && isCaller(resource.data.uid) && isOwnRegistration(request.resource.data);
    }

    function isOptionalCelsius(value) {
      return value == null || (value is number && value >= 30 && value <= 45);
    }

    // The 23:59 lock. A past date has no key in `dayEnds`, which denies the write as well.
    function isBeforeDayEnd(date) {
      return request.time < getFacility().dayEnds[date];
    }

    function matchesChildDay(data, documentId) {
      return isLocalDate(data.date)
        && documentId == data.childId + '_' + data.date
        && data.classId == getData('children', data.childId).classId;
    }

    // The owner is the guardian who wrote it. Each write renews `sentAt`, which makes the entry unread again.
    match /parentEntries/{entryId} {
      function isOptionalSleep(sleep) {
        return sleep == null || (hasExactKeys(sleep, ['from', 'to']) && isTimeOfDay(sleep.from) && isTimeOfDay(sleep.to));
      }

      function isValidOwnParentEntry(entry) {
        return isCaller(entry.authorId)
          && isGuardianOf(entry.childId)
          && isBeforeDayEnd(entry.date)
          && isOptionalSleep(entry.get('sleepHome', null))
          && isOptionalText(entry.get('breakfast', null), 200)
          && isOptionalCelsius(entry.get('temperature', null))
          && isText(entry.message, 2000)
          && entry.sentAt == request.time;
      }

      function isNewParentEntry(entry) {
        return entry.keys().hasOnly(['id', 'childId', 'classId', 'date', 'authorId', 'sleepHome', 'breakfast',
            'temperature', 'message', 'sentAt', 'staffReadAt', 'staffReadBy'])
          && entry.get('id', entryId) == entryId
          && matchesChildDay(entry, entryId)
          && entry.get('staffReadAt', null) == null
          && entry.get('staffReadBy', null) == null;
      }

      allow get: if resource == null && (isStaff() || isGuardianOf(entryId.split('_')[0]));
      allow read: if isAdmin() || isOnClassTeam(resource.data.classId) || isGuardianOf(resource.data.childId);
      allow create: if isValidOwnParentEntry(request.resource.data) && isNewParentEntry(request.resource.data);
      allow update: if isValidOwnParentEntry(request.resource.data)
        && changesOnly(['sleepHome', 'breakfast', 'temperature', 'message', 'sentAt']);
    }

    // The owner is its author, while on the class team. It moves from draft to sent to edited, and never back.
    match /dailyEntries/{entryId} {
      // Checking each row would pass the expression limit, so readers parse rows with the schema.
      function isValidOwnEntry(entry) {
        return isCaller(entry.authorId)
          && isOnClassTeam(entry.classId)
          && isBeforeDayEnd(entry.date)
          && isList(entry.meals, 40)
          && isList(entry.naps, 40)
          && isList(entry.toilets, 40)
          && isOptionalCelsius(entry.temperature)
          && isText(entry.note, 2000)
          && isList(entry.photoPaths, 5)
          && isList(entry.napCorrections, 5000)
          && isDeviceTime(entry.updatedAt)
          && isList(entry.appliedActionIds, 5000);
      }

      function isNewDraft(entry) {
        return hasExactKeys(entry, ['id', 'childId', 'classId', 'date', 'status', 'meals', 'naps', 'toilets', 'temperature',
            'note', 'photoPaths', 'napCorrections', 'authorId', 'updatedAt', 'sentAt', 'editedAt', 'parentReadAt',
            'appliedActionIds'])
          && entry.id == entryId
          && matchesChildDay(entry, entryId)
          && entry.status == 'draft'
          && entry.sentAt == null
          && entry.editedAt == null
          && entry.parentReadAt == null;
      }

      function changesOnlyRecordAnd(keys) {
        return changesOnly(keys.concat(['meals', 'naps', 'toilets', 'temperature', 'note', 'photoPaths', 'napCorrections',
          'updatedAt', 'appliedActionIds']));
      }

      function isValidTransition(entry, previousStatus) {
        return entry.status == 'draft' ? changesOnlyRecordAnd([])
          : entry.status == 'sent' ? previousStatus == 'draft' && isDeviceTime(entry.sentAt) && changesOnlyRecordAnd(['status', 'sentAt'])
          : entry.status == 'edited' && previousStatus == 'sent' && isDeviceTime(entry.editedAt) && changesOnlyRecordAnd(['status', 'editedAt']);
      }

      allow get: if resource == null && isStaff();
      allow read: if isAdmin() || isOnClassTeam(resource.data.classId);
      allow read: if resource.data.status in ['sent', 'edited'] && isGuardianOf(resource.data.childId);
      allow create: if isValidOwnEntry(request.resource.data) && isNewDraft(request.resource.data);
      allow update: if isValidOwnEntry(request.resource.data)
        && isValidTransition(request.resource.data, resource.data.status)
        && request.resource.data.napCorrections.hasAll(resource.data.get('napCorrections', []));
    }

    function isOwnClassRecord(data, documentId) {
      return isCaller(data.authorId)
        && isOnClassTeam(data.classId)
        && data.id == documentId
        && isLocalDate(data.date)
        && isDeviceTime(data.at);
    }

    // Staff-only, and written once by its author.
    match /lateAdditions/{additionId} {
      function isChangeValue(field, value) {
        return field == 'note' ? isText(value, 2000)
          : field == 'temperature' ? isOptionalCelsius(value)
          : field == 'photoPaths' ? isOptionalText(value, 500)
          : field == 'meals' ? value == null || (hasExactKeys(value, ['id', 'by', 'item', 'amount']) && isText(value.item, 200))
          : field == 'toilets' ? value == null || (hasExactKeys(value, ['id', 'by', 'at', 'type', 'note']) && isText(value.note, 200))
          : field == 'naps' && (value == null || hasExactKeys(value, ['id', 'by', 'start', 'end', 'checkMinutes']));
      }

      // A child who has moved since keeps their old class on that day's attendance.
      function isChildInClass(addition) {
        return addition.classId == getData('children', addition.childId).classId
          || addition.classId == getData('attendance', addition.childId + '_' + addition.date).classId;
      }

      function isValidAddition(addition) {
        return hasExactKeys(addition, ['id', 'childId', 'classId', 'date', 'authorId', 'at', 'change'])
          && isChildInClass(addition)
          && hasExactKeys(addition.change, ['field', 'before', 'after'])
          && isChangeValue(addition.change.field, addition.change.before)
          && isChangeValue(addition.change.field, addition.change.after);
      }

      allow get: if resource == null && isStaff();
      allow read: if isAdmin() || isOnClassTeam(resource.data.classId);
      allow create: if isOwnClassRecord(request.resource.data, additionId) && isValidAddition(request.resource.data);
    }

    // Written once by the person who made the check. Nobody can edit or delete it.
    match /sleepChecks/{checkId} {
      allow get: if resource == null && isStaff();
      allow read: if isAdmin() || isOnClassTeam(resource.data.classId);
      allow create: if isOwnClassRecord(request.resource.data, checkId)
        && hasExactKeys(request.resource.data, ['id', 'authorId', 'at', 'classId', 'date', 'observations'])
        && isText(request.resource.data.classId, 128)
        && isList(request.resource.data.observations, 200)
        && request.resource.data.observations.size() > 0;
    }

    function isInNoticeAudience(notice) {
      let classIds = getData('guardians', request.auth.uid).classIds;
      return notice.status == 'sent'
        && classIds.size() > 0
        && (notice.audienceClassIds == [] || notice.audienceClassIds.hasAny(classIds));
    }

    // The owner is the admin who created the draft. Only Functions send it, after which no client can write it.
    match /notices/{noticeId} {
      function isOwnDraft(notice) {
        return isAdmin() && isCaller(notice.createdBy) && notice.status == 'draft';
      }

      function isValidAttachment(file) {
        return file.size() == 4
          && isText(file.path, 512)
          && file.path.matches('facilities/' + facilityId + '/notices/' + noticeId + '/[A-Za-z0-9-]+[.][a-z]+')
          && isText(file.name, 255)
          && file.mime in ['application/pdf', 'image/jpeg', 'image/png']
          && file['size'] is int && file['size'] >= 0 && file['size'] <= 10 * 1024 * 1024;
      }

      function areValidAttachments(files) {
        return isList(files, 5)
          && (files.size() < 1 || isValidAttachment(files[0]))
          && (files.size() < 2 || isValidAttachment(files[1]))
          && (files.size() < 3 || isValidAttachment(files[2]))
          && (files.size() < 4 || isValidAttachment(files[3]))
          && (files.size() < 5 || isValidAttachment(files[4]));
      }

      function hasBlankServerFields(notice) {
        return [notice.sentAt, notice.lastRemindAt, notice.push] == [null, null, null]
          && [notice.reminderCount, notice.audienceCount, notice.readCount] == [0, 0, 0];
      }

      function isValidDraft(notice, revision) {
        return hasExactKeys(notice, ['id', 'facilityId', 'title', 'body', 'category', 'audienceClassIds', 'attachments',
            'followsNoticeId', 'status', 'createdBy', 'revision', 'updatedAt', 'sentAt', 'lastRemindAt', 'push',
            'reminderCount', 'audienceCount', 'readCount'])
          && noticeId.matches('[A-Za-z0-9-]{1,128}')
          && notice.id == noticeId
          && notice.facilityId == facilityId
          && notice.revision == revision
          && isDeviceTime(notice.updatedAt)
          && isText(notice.title, 100)
          && isText(notice.body, 5000)
          && notice.category in ['letter', 'emergency']
          && isList(notice.audienceClassIds, 200)
          && isOptionalText(notice.followsNoticeId, 128)
          && areValidAttachments(notice.attachments)
          && hasBlankServerFields(notice);
      }

      allow read: if isAdmin()
        || (isStaff() && resource.data.status == 'sent')
        || (isGuardian() && isInNoticeAudience(resource.data));
      allow create: if isOwnDraft(request.resource.data) && isValidDraft(request.resource.data, 1);
      allow update: if isOwnDraft(resource.data)
        && isOwnDraft(request.resource.data)
        && isValidDraft(request.resource.data, resource.data.revision + 1);
      allow delete: if isOwnDraft(resource.data);
    }

    // The owner is the guardian, who writes it once. The read ratio relies on them being in the audience.
    match /noticeReads/{readId} {
      allow get: if isStaff() || (isGuardian() && isCaller(readId.split('_')[1]));
      allow list: if isStaff() || (isGuardian() && isCaller(resource.data.guardianId));
      allow create: if isGuardian()
        && hasExactKeys(request.resource.data, ['noticeId', 'guardianId', 'readAt'])
        && isCaller(request.resource.data.guardianId)
        && readId == request.resource.data.noticeId + '_' + request.auth.uid
        && isDeviceTime(request.resource.data.readAt)
        && isInNoticeAudience(getData('notices', request.resource.data.noticeId));
    }

    match /noticeViews/{uid} {
      allow get: if isCaller(uid) && isStaff();
      allow create, update: if isCaller(uid) && isStaff()
        && hasExactKeys(request.resource.data, ['seenUntil'])
        && isDeviceTime(request.resource.data.seenUntil);
    }

    // The owner is the person who takes the roll call. A finished one is a record and never changes.
    match /rollCalls/{rollCallId} {
      function isValidRollCall(rollCall) {
        return hasExactKeys(rollCall, ['id', 'authorId', 'date', 'startedAt', 'finishedAt', 'classId', 'listSyncedAt',
            'unlistedClassIds', 'children', 'note', 'revision'])
          && rollCall.id == rollCallId
          && isLocalDate(rollCall.date)
          && isDeviceTime(rollCall.startedAt)
          && (rollCall.finishedAt == null || isDeviceTime(rollCall.finishedAt))
          && (rollCall.listSyncedAt == null || rollCall.listSyncedAt is timestamp)
          && isOptionalText(rollCall.classId, 128)
          && isList(rollCall.unlistedClassIds, 500)
          && isList(rollCall.children, 5000)
          && isText(rollCall.note, 500);
      }

      allow get: if isStaff() && resource == null;
      allow read: if isAdmin() || (isStaff() && isCaller(resource.data.authorId));
      allow create: if isStaff()
        && isCaller(request.resource.data.authorId)
        && isValidRollCall(request.resource.data)
        && request.resource.data.revision == 1;
      allow update: if isStaff()
        && isCaller(resource.data.authorId)
        && resource.data.finishedAt == null
        && changesOnly(['finishedAt', 'classId', 'listSyncedAt', 'unlistedClassIds', 'children', 'note', 'revision'])
        && isValidRollCall(request.resource.data)
        && request.resource.data.revision == resource.data.revision + 1;
    }
  }
}
