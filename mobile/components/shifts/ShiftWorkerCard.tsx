import type { Shift } from '@inlay/core/api/shifts';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { OfferSection } from '@/components/offers/OfferSection';
import { FavouriteButton } from '@/components/profile/FavouriteButton';
import { WorkerLink } from '@/components/profile/WorkerLink';

/** The shift's worker as the clinic sees them. A former user has no profile to open. */
export function ShiftWorkerCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation();

  const { worker, isFavourite } = shift;
  if (worker.displayName === null) return null;
  return (
    <Card>
      <WorkerLink worker={worker} caption={t(`common.qualifications.${worker.qualification}`)} />
      <FavouriteButton workerId={worker.userId} isFavourite={isFavourite} />
      <OfferSection {...shift} />
    </Card>
  );
}
