rules_version = '2';

// The functions are the only way in. They use the Admin SDK, to which rules do not apply.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
