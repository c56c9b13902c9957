export const storageKeys = {
  userId: 'inlay.userId',
  language: 'inlay.language',
  offlineCopy: 'inlay.offlineCopy',
} as const;
