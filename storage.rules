rules_version = '2';

service firebase.storage {
  match /b/{bucket}/o {
    // Clients reach backups only through URLs that createBackupUpload signs.
    match /{objectPath=**} {
      allow read, write: if false;
    }
  }
}
