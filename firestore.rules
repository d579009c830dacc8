rules_version = '2';

// Anything that is not allowed here is denied. Functions write with the Admin SDK, which bypasses rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    // Rules cannot loop, so one pattern checks the joined list. The split proves that each element is one string.
    function isTextList(value, maxCount) {
      return value is list && value.size() <= maxCount
        && (value.size() == 0
          || (value.join('\n').matches('.{1,80}(\\n.{1,80})*') && value.join('\n').split('\n') == value));
    }

    function isLanguage(value) {
      return value in ['en', 'hi', 'mr', 'gu'];
    }

    match /accounts/{uid} {
      allow get: if isUser(uid);
      allow update: if isUser(uid) && changesOnly(['name', 'language'])
        && isOptionalText(request.resource.data.name, 80)
        && (request.resource.data.language == null || isLanguage(request.resource.data.language));
    }

    match /{path=**}/members/{uid} {
      allow read: if isUser(resource.data.uid);
    }

    match /organizations/{orgId} {
      function getCallerMember() {
        return get(/databases/$(database)/documents/organizations/$(orgId)/members/$(request.auth.uid)).data;
      }

      // An ID token outlives its revocation by up to an hour, and a lost phone must stay out if its collector rejoins.
      function isSessionCurrent(member) {
        return !('removedAt' in member) || member.accountKind == 'personal'
          || request.auth.token.get('signedInAtMs', request.auth.token.auth_time * 1000) >= member.removedAt.toMillis();
      }

      function isMember() {
        return request.auth != null && getCallerMember().status == 'active' && isSessionCurrent(getCallerMember());
      }

      function isOwner() {
        return isMember() && getCallerMember().role == 'owner';
      }

      function isOwnerOrCollector() {
        return isOwner() || (isMember() && isUser(resource.data.collectorUid));
      }

      function isMediaPath(value) {
        return value == null || (value is string && value.matches('organizations/' + orgId + '/media/[\\w-]{1,128}'));
      }

      function isReceiptDesign(design) {
        return design.keys().hasOnly(['color', 'title', 'invocation', 'footerNote', 'signaturePath'])
          && design.color in ['maroon', 'green', 'saffron', 'rose']
          && isOptionalText(design.title, 80)
          && isOptionalText(design.invocation, 80)
          && isOptionalText(design.footerNote, 200)
          && isMediaPath(design.signaturePath);
      }

      function isProfile(organization) {
        return isText(organization.name, 80)
          && organization.type in ['festival', 'trust', 'temple', 'ngo', 'housingSociety', 'club', 'education',
            'eventOrganizer', 'other']
          && isTextList(organization.addressLines, 3)
          && isOptionalText(organization.regNo, 80)
          && isMediaPath(organization.logoPath)
          && isMediaPath(organization.upiQrPath)
          && (organization.upiId == null || organization.upiId.matches('[\\w.-]{2,60}@[A-Za-z][A-Za-z0-9.]{1,30}'))
          && organization.receiptPrefix.matches('[A-Za-z0-9]{1,6}')
          && isReceiptDesign(organization.receiptDesign)
          && isTextList(organization.purposes, 12)
          && isLanguage(organization.language);
      }

      allow get: if isMember();
      allow update: if isOwner()
        && changesOnly(['name', 'type', 'addressLines', 'regNo', 'logoPath', 'upiQrPath', 'upiId', 'receiptPrefix',
          'receiptDesign', 'purposes', 'language'])
        && isProfile(request.resource.data);

      match /members/{uid} {
        allow read: if isOwner();
        allow get: if isUser(uid);
      }

      match /donors/{donorId} {
        allow read: if isMember();
      }

      match /pendingItems/{pendingItemId} {
        allow read: if isOwner() || (isMember() && resource.data.status == 'open');
      }

      match /events/{eventId} {
        allow read: if isMember();
        allow update: if isOwner() && changesOnly(['name', 'targetPaise'])
          && isOptionalText(request.resource.data.name, 80)
          && (request.resource.data.targetPaise == null
            || (request.resource.data.targetPaise is int
              && request.resource.data.targetPaise >= 100
              && request.resource.data.targetPaise <= 100000000000));
      }

      // A member may get a missing document, so that the app can tell an absent receipt from a denied one.
      match /{collection}/{documentId} {
        function isCollectorScoped() {
          return collection in ['receipts', 'summaries', 'cashBalances', 'handovers'];
        }

        allow read: if isCollectorScoped() && isOwnerOrCollector();
        allow get: if isCollectorScoped() && isMember() && resource == null;
      }
    }
  }
}
