import type { DeletionPreview } from '@inlay/core/api/account';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/ScrollContent';
import { StackScreen } from '@/components/StackScreen';
import { useDeleteAccount, useDeletionPreview } from '@/hooks/useAccount';
import { useMe } from '@/hooks/useMe';
import { requestConfirmation } from '@/store/confirmation';
import { formatYen } from '@/utils/format';

const EFFECTS = [
  { name: 'immediate', icon: 'log-out' },
  { name: 'erased', icon: 'trash-2' },
  { name: 'retained', icon: 'archive' },
] as const;

function ShiftsNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe().user;
  const tabName = role === 'worker' ? 'MyShifts' : 'WorkedShifts';
  return (
    <Notice
      tone="warning"
      message={message}
      action={{
        label: t('account.deletion.viewShifts'),
        onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: tabName })),
      }}
    />
  );
}

function OwedPayCard({ owedAmount, hasBankAccount }: DeletionPreview) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card title={t('account.deletion.owedPay')}>
      <AppText variant="display" color="brand">
        {formatYen(owedAmount)}
      </AppText>
      <AppText variant="label" color="secondary">
        {t(hasBankAccount ? 'account.deletion.willBePaid' : 'account.deletion.needsBankAccount')}
      </AppText>
      <Button
        variant={hasBankAccount ? 'secondary' : 'primary'}
        label={t(
          hasBankAccount ? 'account.deletion.checkBankAccount' : 'account.deletion.addBankAccount',
        )}
        onPress={() => navigation.navigate('BankAccount')}
      />
    </Card>
  );
}

function EffectsCard() {
  const { t } = useTranslation();
  const { role } = useMe().user;
  return (
    <Card title={t('account.deletion.effectsTitle')}>
      {EFFECTS.map(({ name, icon }) => (
        <Row key={name} align="flex-start" gap="md">
          <IconTile icon={icon} tone="neutral" size={36} />
          <Column fill gap="none">
            <AppText variant="label" bold>
              {t(`account.deletion.effects.${name}.title`)}
            </AppText>
            <AppText variant="label" color="secondary">
              {t(`account.deletion.effects.${name}.${role}`)}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

function findDeletionBlock({ bookedShiftCount, owedAmount, hasBankAccount }: DeletionPreview) {
  if (bookedShiftCount > 0) return 'errors.has_booked_shifts';
  return owedAmount > 0 && !hasBankAccount ? 'account.deletion.bankAccountFirst' : null;
}

function DeleteButton(preview: DeletionPreview) {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const blockKey = findDeletionBlock(preview);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      icon: 'user-x',
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <Button
      needsConnection
      variant="danger"
      label={t('account.deletion.submit')}
      disabledReason={blockKey ? t(blockKey) : undefined}
      isLoading={deleteAccount.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { role } = useMe().user;
  const previewQuery = useDeletionPreview();
  return (
    <StackScreen title={t('account.deletion.title')}>
      <QueryContent query={previewQuery}>
        {(preview) => (
          <>
            {preview.bookedShiftCount > 0 && (
              <ShiftsNotice
                message={t(`account.deletion.booked.${role}`, { count: preview.bookedShiftCount })}
              />
            )}
            {preview.pendingChangeCount > 0 && (
              <ShiftsNotice message={t('account.deletion.pendingChanges')} />
            )}
            {preview.owedAmount > 0 && <OwedPayCard {...preview} />}
            <EffectsCard />
            <DeleteButton {...preview} />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
