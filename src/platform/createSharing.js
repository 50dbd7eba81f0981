import { Share } from 'react-native';

export function createSharing() {
  return {
    async shareText({ title, text }) {
      // Android reads a mail's subject from `title`, and iOS from `subject`.
      await Share.share({ title, message: text }, { subject: title });
    },
  };
}
