rules_version = '2';

// Ampoule stores no documents: records stay on the device and the entitlement is an Auth claim.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
