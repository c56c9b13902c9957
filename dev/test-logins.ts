export const TEST_PASSWORD = 'inlay2027';

export const TEST_LOGINS = {
  worker: { phone: '090-1000-0001', label: 'Hygienist in Shibuya, verified' },
  clinic: { phone: '090-1000-0002', label: 'Clinic in Shibuya, verified' },
  newWorker: { phone: '090-1000-0003', label: 'Assistant in Osaka, not yet verified' },
};
