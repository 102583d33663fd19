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

    function hasAccess(staffUser) {
      return staffUser.active == true && staffUser.mustChangePassword == false;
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
        return value == null || (value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]'));
      }

      function isValidNewDay(day, child) {
        return hasExactKeys(day, ['id', 'childId', 'childName', 'classId', 'date', 'booked', 'expectedIn', 'expectedOut',
            'status', 'arrivedAt', 'departedAt', 'collectedBy', 'earlierVisits', 'absenceReason', 'pickupNote', 'history'])
          && isLocalDate(day.date)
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
  }
}
