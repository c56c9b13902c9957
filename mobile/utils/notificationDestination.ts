import type { NotificationTarget } from '@inlay/core/api/notifications';
import type { UserRole } from '@inlay/core/rules/enums';
import type { RootParams, TabName } from '@/app/navigation/types';

type Destination = {
  [Name in keyof RootParams]: undefined extends RootParams[Name]
    ? { name: Name; params?: RootParams[Name] }
    : { name: Name; params: RootParams[Name] };
}[keyof RootParams];

function getTabDestination(screen: TabName): Destination {
  return { name: 'Tabs', params: { screen } };
}

/** The screen that a push or a list entry opens. */
export function getNotificationDestination(
  { type, shiftId, postingId, offerId, postingCount }: NotificationTarget,
  role: UserRole,
): Destination {
  const isWorker = role === 'worker';
  if (shiftId) {
    if (type === 'message') return { name: 'Thread', params: { shiftId } };
    if (type === 'change_requested') return { name: 'ChangeRequest', params: { shiftId } };
    return { name: 'ShiftDetail', params: { shiftId } };
  }
  if (postingId) {
    if ((postingCount ?? 1) > 1) return getTabDestination('Calendar');
    return { name: isWorker ? 'PostingDetail' : 'OwnPosting', params: { postingId } };
  }
  if (offerId) return { name: 'Offers' };

  switch (type) {
    case 'payout_paid':
      return { name: 'Earnings' };
    case 'payout_bounced':
    case 'bank_account_changed':
      return { name: 'BankAccount' };
    case 'email_changed':
      return { name: 'Security' };
    case 'account_suspended':
      return { name: 'Settings' };
    case 'verification_rejected':
      return isWorker ? { name: 'Verification' } : getTabDestination('ClinicProfile');
    default:
      return getTabDestination(isWorker ? 'MyPage' : 'ClinicProfile');
  }
}
