rules_version = '2';

// Anything without a rule is denied. That includes familyCodes, joinAttempts and all hard deletes.
// A request may evaluate 1,000 expressions, and the largest, a care event's edit, takes about 750.
// The limits repeat functions/src/domain/limits.js, and the rules tests compare the two.
service cloud.firestore {
  match /databases/{database}/documents {
    function getMemberIds(familyId) {
      return get(/databases/$(database)/documents/families/$(familyId)).data.memberIds;
    }

    function isMember(familyId) {
      return request.auth != null && request.auth.uid in getMemberIds(familyId);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isId(value) {
      return isText(value, 1, 128);
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isNullOrInteger(value, min, max) {
      return value == null || isInteger(value, min, max);
    }

    function isNullOrNumber(value, min, max) {
      return value == null || (value is number && value >= min && value <= max);
    }

    // Epoch milliseconds from 2000 to 2100.
    function isInstant(value) {
      return isInteger(value, 946684800000, 4102444800000);
    }

    function isDate(value) {
      return value is string && value.matches('20[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    // Rules cannot iterate. The joined length bounds the items (50 of 60 characters), and only a
    // list of strings is unchanged by joining and splitting it.
    function isTextList(value) {
      return value is list && value.size() <= 50 && value.join('').size() <= 3000
        && (value.size() == 0 || value.join('\u001f').split('\u001f') == value);
    }

    function isNextVersion() {
      return request.resource.data.updatedAt is int
        && request.resource.data.updatedAt > resource.data.updatedAt
        && request.resource.data.syncedAt == request.time;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys()
        .hasOnly(fields.concat(['updatedAt', 'syncedAt']));
    }

    function keeps(fields) {
      return !request.resource.data.diff(resource.data).affectedKeys().hasAny(fields);
    }

    match /users/{uid} {
      allow read: if request.auth != null
        && (request.auth.uid == uid || isMember(resource.data.familyId));
      allow update: if request.auth != null && request.auth.uid == uid
        && isNextVersion()
        && changesOnly(['displayName', 'colour', 'pushToken'])
        && isText(request.resource.data.displayName, 1, 40)
        && request.resource.data.colour.matches('#[0-9a-f]{6}')
        && (request.resource.data.pushToken == null || isText(request.resource.data.pushToken, 1, 4096));
    }

    match /families/{familyId} {
      allow get: if isMember(familyId);
      allow update: if isMember(familyId)
        && isNextVersion()
        && changesOnly(['hourlyRateJpy'])
        && isInteger(request.resource.data.hourlyRateJpy, 1, 100000);

      function hasOnlyFields(fields) {
        return request.resource.data.keys()
          .hasOnly(fields.concat(['familyId', 'deleted', 'updatedAt', 'syncedAt']));
      }

      function canCreate() {
        return isMember(familyId)
          && request.resource.data.familyId == familyId
          && isInstant(request.resource.data.updatedAt)
          && request.resource.data.syncedAt == request.time;
      }

      function canUpdate() {
        return isMember(familyId)
          && resource.data.deleted == false
          && isNextVersion()
          && keeps(['familyId', 'importId']);
      }

      function canCreateOwn(ownerField) {
        return canCreate() && request.resource.data[ownerField] == request.auth.uid;
      }

      function canUpdateOwn(ownerField) {
        return canUpdate() && resource.data[ownerField] == request.auth.uid && keeps([ownerField]);
      }

      function isLive(fields) {
        return request.resource.data.deleted == false && hasOnlyFields(fields);
      }

      function isTombstone(retainedFields) {
        return request.resource.data.deleted == true
          && hasOnlyFields(retainedFields)
          && keeps(retainedFields);
      }

      // Only the import functions set an importId, and canUpdate keeps it.
      function hasNoImportId() {
        return request.resource.data.importId == null;
      }

      function hasValidFormerMonths(data) {
        return !('formerMonths' in data)
          || (data.formerMonths is list
              && data.formerMonths.size() <= 1200
              && data.formerMonths.join(',').matches('[0-9]{4}-[0-9]{2}(,[0-9]{4}-[0-9]{2})*'));
      }

      // Collections without a match block below are written by the server only.
      match /{collection}/{id} {
        allow read: if isMember(familyId);
      }

      match /children/{id} {
        function isChild(data) {
          return isLive(['name', 'birthDate', 'sex', 'solidsStarted', 'allergens', 'archived',
                         'vaccineSelections'])
            && isText(data.name, 1, 40)
            && isDate(data.birthDate)
            && data.sex in ['m', 'f']
            && data.solidsStarted is bool
            && isTextList(data.allergens)
            && data.archived is bool
            && isTextList(data.vaccineSelections);
        }
        allow create: if canCreate() && isChild(request.resource.data);
        allow update: if canUpdate() && isChild(request.resource.data);
      }

      match /careEvents/{id} {
        function isCareEvent(data) {
          return isLive(['childId', 'loggerId', 'type', 'startAt', 'endAt', 'utcOffsetMinutes',
                         'amountMl', 'side', 'leftMin', 'rightMin', 'diaper', 'foods', 'settleMin',
                         'difficulty', 'isTraining', 'wakingCount', 'medicineName',
                         'medicineAmount', 'note', 'importId', 'formerMonths'])
            && isId(data.childId)
            && data.type in ['breast', 'bottle', 'diaper', 'sleep', 'food', 'bath', 'play',
                             'pumping', 'medicine', 'potty', 'note']
            && isInstant(data.startAt)
            && isNullOrInteger(data.endAt, data.startAt, data.startAt + 86400000)
            && isInteger(data.utcOffsetMinutes, -720, 840)
            && isNullOrInteger(data.amountMl, 1, 1000)
            && data.side in [null, 'l', 'r', 'both']
            && isNullOrInteger(data.leftMin, 0, 240)
            && isNullOrInteger(data.rightMin, 0, 240)
            && data.diaper in [null, 'wet', 'dirty', 'both']
            && isTextList(data.foods)
            && isNullOrInteger(data.settleMin, 0, 240)
            && data.difficulty in [null, 'easy', 'normal', 'hard']
            && data.isTraining is bool
            && isNullOrInteger(data.wakingCount, 0, 30)
            && isText(data.medicineName, 0, 60)
            && isText(data.medicineAmount, 0, 60)
            && isText(data.note, 0, 1000)
            && hasValidFormerMonths(data);
        }
        allow create: if canCreateOwn('loggerId') && isCareEvent(request.resource.data)
          && hasNoImportId();
        allow update: if canUpdateOwn('loggerId')
          && (isTombstone(['loggerId', 'startAt', 'formerMonths', 'importId'])
              || (isCareEvent(request.resource.data) && keeps(['type'])));
      }

      match /choreTypes/{id} {
        function isChoreType(data) {
          return isLive(['name', 'presetKey', 'defaultMin', 'icon', 'archived', 'createdAt'])
            && isText(data.name, data.presetKey == null ? 1 : 0, 40)
            && isInteger(data.defaultMin, 1, 600)
            && isText(data.icon, 1, 60)
            && data.archived is bool
            && isInstant(data.createdAt);
        }
        allow create: if canCreate() && isChoreType(request.resource.data)
          && request.resource.data.presetKey == null;
        allow update: if canUpdate() && isChoreType(request.resource.data) && keeps(['presetKey']);
      }

      match /choreLogs/{id} {
        function isChoreLog(data) {
          return isLive(['choreTypeId', 'assigneeId', 'loggerId', 'at', 'utcOffsetMinutes',
                         'minutes', 'formerMonths'])
            && isId(data.choreTypeId)
            && isInstant(data.at)
            && isInteger(data.utcOffsetMinutes, -720, 840)
            && isInteger(data.minutes, 1, 600)
            && hasValidFormerMonths(data);
        }
        function isAssignedToMember() {
          return request.resource.data.assigneeId in getMemberIds(familyId);
        }
        allow create: if canCreateOwn('loggerId') && isChoreLog(request.resource.data)
          && isAssignedToMember();
        allow update: if canUpdateOwn('loggerId')
          && (isTombstone(['loggerId', 'at', 'formerMonths'])
              || (isChoreLog(request.resource.data) && (keeps(['assigneeId']) || isAssignedToMember())));
      }

      match /thankYous/{id} {
        function isThankYou(data) {
          return isLive(['fromId', 'toId', 'note', 'at', 'refId', 'subject'])
            && isText(data.note, 0, 200)
            && isInstant(data.at)
            && (data.refId == null || isId(data.refId))
            && (data.subject == null || isId(data.subject));
        }
        allow create: if canCreateOwn('fromId') && isThankYou(request.resource.data)
          && request.resource.data.toId != request.auth.uid
          && request.resource.data.toId in getMemberIds(familyId);
        allow update: if canUpdateOwn('fromId')
          && (isTombstone(['fromId', 'at'])
              || (isThankYou(request.resource.data) && changesOnly(['note'])));
      }

      match /rewards/{id} {
        function isReward(data) {
          return isLive(['title', 'cost', 'createdBy'])
            && isText(data.title, 1, 60)
            && isInteger(data.cost, 1, 1000000);
        }
        allow create: if canCreateOwn('createdBy') && isReward(request.resource.data);
        allow update: if canUpdateOwn('createdBy')
          && (isTombstone(['createdBy']) || isReward(request.resource.data));
      }

      match /growthEntries/{id} {
        function isGrowthEntry(data) {
          return isLive(['childId', 'date', 'heightCm', 'weightKg', 'headCm', 'importId'])
            && isId(data.childId)
            && isDate(data.date)
            && isNullOrNumber(data.heightCm, 30, 130)
            && isNullOrNumber(data.weightKg, 1, 35)
            && isNullOrNumber(data.headCm, 20, 60)
            && (data.heightCm != null || data.weightKg != null || data.headCm != null);
        }
        allow create: if canCreate() && isGrowthEntry(request.resource.data)
          && hasNoImportId();
        allow update: if canUpdate()
          && (isTombstone(['importId']) || isGrowthEntry(request.resource.data));
      }

      match /vaccineRecords/{id} {
        function isVaccineRecord(data) {
          return isLive(['childId', 'vaccineCode', 'doseNo', 'date'])
            && isId(data.childId)
            && isText(data.vaccineCode, 1, 40)
            && isInteger(data.doseNo, 1, 10)
            && isDate(data.date);
        }
        allow create: if canCreate() && isVaccineRecord(request.resource.data);
        allow update: if canUpdate() && (isTombstone([]) || isVaccineRecord(request.resource.data));
      }

      match /illnessEntries/{id} {
        function isIllnessEntry(data) {
          return isLive(['childId', 'at', 'tempC', 'symptoms', 'note', 'importId'])
            && isId(data.childId)
            && isInstant(data.at)
            && isNullOrNumber(data.tempC, 34, 43)
            && isTextList(data.symptoms)
            && isText(data.note, 0, 1000);
        }
        allow create: if canCreate() && isIllnessEntry(request.resource.data)
          && hasNoImportId();
        allow update: if canUpdate()
          && (isTombstone(['importId']) || isIllnessEntry(request.resource.data));
      }

      match /sleepPlans/{id} {
        function isSleepPlan(data) {
          return isLive(['childId', 'method', 'startDate', 'endDate', 'active'])
            && isId(data.childId)
            && isText(data.method, 1, 60)
            && isDate(data.startDate)
            && (data.endDate == null || (isDate(data.endDate) && data.endDate >= data.startDate))
            && data.active is bool;
        }
        allow create: if canCreate() && isSleepPlan(request.resource.data);
        allow update: if canUpdate() && (isTombstone([]) || isSleepPlan(request.resource.data));
      }

      match /memories/{id} {
        function isMemory(data) {
          return isLive(['childId', 'createdBy', 'kind', 'date', 'text', 'photoUri', 'importId'])
            && isId(data.childId)
            && data.kind in ['first', 'achievement', 'word']
            && isDate(data.date)
            && isText(data.text, 1, 1000)
            && (data.photoUri == null || data.photoUri.matches('photos/[A-Za-z0-9_-]{1,128}'));
        }
        allow create: if canCreateOwn('createdBy') && isMemory(request.resource.data)
          && hasNoImportId();
        allow update: if canUpdateOwn('createdBy')
          && (isTombstone(['createdBy', 'importId']) || isMemory(request.resource.data));
      }

      match /photos/{id} {
        allow create: if canCreateOwn('createdBy')
          && isLive(['createdBy', 'jpegBase64'])
          && isText(request.resource.data.jpegBase64, 1, 700000);
        allow update: if canUpdateOwn('createdBy') && isTombstone(['createdBy']);
      }
    }
  }
}
