rules_version = '2';

// Anything that no rule allows is denied. That covers every business write, which only functions
// make, and all access to IBANs, payout rows, sign-in codes, device tokens and photo bytes.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives a suspension, revocation or deletion by up to 1 h, so the role and the
    // status come from the user document. A missing document fails the rule.
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isAdmin() {
      return request.auth != null
        && request.auth.token.get('admin', false) == true
        && getCaller().role == 'admin';
    }

    function isApprovedInspector() {
      return request.auth != null
        && getCaller().role == 'inspector'
        && getCaller().status == 'approved';
    }

    function isOwnerOrAdmin() {
      return isAdmin() || (isUser(resource.data.inspectorId) && isApprovedInspector());
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow read: if isAdmin();
      allow update: if isUser(userId)
        && changesOnly(['language', 'notifyEnabled'])
        && request.resource.data.language in ['tr', 'en']
        && request.resource.data.notifyEnabled is bool;
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['isRead'])
        && request.resource.data.isRead == true;
    }

    match /offers/{offerId} {
      allow read: if isOwnerOrAdmin();
    }

    match /assignments/{assignmentId} {
      allow read: if isOwnerOrAdmin();
    }

    match /submissions/{submissionId} {
      allow read: if isOwnerOrAdmin();
    }

    match /photos/{photoId} {
      allow read: if isOwnerOrAdmin();
    }

    match /earnings/{earningId} {
      allow read: if isOwnerOrAdmin();
    }

    // An inspector learns a template's random id only from an assignment, and cannot list them.
    match /templateVersions/{templateVersionId} {
      allow get: if isApprovedInspector();
      allow read: if isAdmin();
    }

    match /templates/{templateId} {
      allow read: if isAdmin();
    }

    match /companies/{companyId} {
      allow read: if isAdmin();
    }

    match /jobs/{jobId} {
      allow read: if isAdmin();
    }

    match /payoutExports/{exportId} {
      allow read: if isAdmin();
    }

    match /auditEntries/{auditEntryId} {
      allow read: if isAdmin();
    }
  }
}
