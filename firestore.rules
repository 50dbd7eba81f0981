rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // The quota limits a billed resource, so only the server writes it: the
    // Admin SDK bypasses these rules. Every path without a match is denied.
    match /backupQuotas/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid;
      allow list, write: if false;
    }
  }
}
