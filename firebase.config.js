// The production Firebase project, used only for cloud backup. While any value
// is empty, cloud backup reads as unavailable and everything else works.
// These values identify the project and are not secrets.

export const firebaseConfig = {
  // Firebase console > Project settings > Your apps > Web app.
  firebaseOptions: {
    apiKey: '',
    projectId: '',
    appId: '',
  },

  // https://<region>-<projectId>.cloudfunctions.net, without a trailing slash.
  functionsUrl: '',
};
