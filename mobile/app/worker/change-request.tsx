import type { ChangeRequest } from '@inlay/core/api/change-requests';
import type { Shift } from '@inlay/core/api/shifts';
import { hasPendingChange } from '@inlay/core/rules/shifts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ReasonSheet } from '@/components/ReasonSheet';
import { QueryContent } from '@/components/ScrollContent';
import { OutcomeComparison } from '@/components/shifts/OutcomeComparison';
import { ShiftHeading } from '@/components/shifts/ShiftHeading';
import { StackScreen } from '@/components/StackScreen';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useAcceptChangeRequest, useRequestCorrection, useShift } from '@/hooks/useShifts';

function getPendingRequest(shift: Shift | undefined): ChangeRequest | null {
  return shift && hasPendingChange(shift) ? shift.changeRequest : null;
}

function CorrectionButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const requestCorrection = useRequestCorrection();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function sendNote(note: string) {
    await requestCorrection.mutateAsync({ id: requestId, note });
    closeScreen();
  }

  return (
    <>
      <Button
        needsConnection
        variant="secondary"
        label={t('shifts.change.requestCorrection')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={t('shifts.change.requestCorrection')}
          fieldLabel={t('shifts.change.noteLabel')}
          submitLabel={t('shifts.change.sendNote')}
          onSubmit={sendNote}
          onClose={() => setIsSheetOpen(false)}
        >
          <Notice message={t('shifts.change.correctionHint')} />
        </ReasonSheet>
      )}
    </>
  );
}

export function ChangeRequestScreen({ navigation, route }: ScreenProps<'ChangeRequest'>) {
  const { t } = useTranslation();
  const query = useShift(route.params.shiftId);
  const acceptRequest = useAcceptChangeRequest();
  const request = getPendingRequest(query.data);
  const footer = request && (
    <>
      <Button
        needsConnection
        label={t('shifts.change.accept')}
        isLoading={acceptRequest.isPending}
        onPress={() => acceptRequest.mutate(request.id, { onSuccess: () => navigation.goBack() })}
      />
      <CorrectionButton key={request.id} requestId={request.id} />
    </>
  );

  return (
    <StackScreen
      title={t('shifts.change.title')}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={footer}
    >
      <QueryContent query={query}>
        {(shift) => (
          <>
            <ShiftHeading shift={shift} />
            {request ? (
              <>
                <AppText variant="label" color="secondary">
                  {t('shifts.change.pending.worker')}
                </AppText>
                <Card>
                  <OutcomeComparison shift={shift} proposed={request.proposed} />
                </Card>
              </>
            ) : (
              <EmptyState icon="check-circle" title={t('shifts.change.nonePending')} />
            )}
            <Button
              isCompact
              variant="text"
              label={t('shifts.viewShift')}
              onPress={() => navigation.navigate('ShiftDetail', route.params, { pop: true })}
            />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
