import type { Invitee } from '@inlay/core/api/invitations';
import type { Qualification } from '@inlay/core/rules/enums';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { Column } from '@/components/Layout';
import { CheckboxRow } from '@/components/postings/CheckboxRow';
import { QueryFallback } from '@/components/QueryFallback';
import { Rating } from '@/components/Rating';
import { useInvitees } from '@/hooks/useInvitations';
import { formatName } from '@/utils/format';
import { toggleValues } from '@/utils/selection';

const COLLAPSED_ROW_COUNT = 4;

function isSelectable({ state }: Invitee): boolean {
  return state === 'uninvited' || state === 'applied';
}

interface InviteeRowProps {
  invitee: Invitee;
  isChecked: boolean;
  onPress(): void;
}

function InviteeRow({ invitee, isChecked, onPress }: InviteeRowProps) {
  const { t } = useTranslation();
  const { worker, state } = invitee;
  return (
    <CheckboxRow isChecked={isChecked} isDisabled={!isSelectable(invitee)} onPress={onPress}>
      <Avatar name={worker.displayName} photoId={worker.photoId} size={36} />
      <Column fill gap="none">
        <AppText variant="label" bold numberOfLines={2}>
          {formatName(worker.displayName)}
        </AppText>
        {state === 'uninvited' ? (
          <Rating {...worker} />
        ) : (
          <AppText variant="caption" color={state === 'applied' ? 'warning' : 'secondary'}>
            {t(`postings.invitations.states.${state}`)}
          </AppText>
        )}
      </Column>
    </CheckboxRow>
  );
}

interface InviteeSelectorProps {
  role: Qualification;
  /** Omitted while the posting is still a draft. */
  postingId?: string;
  selectedIds: string[];
  onChange(workerIds: string[]): void;
}

export function InviteeSelector({ role, postingId, selectedIds, onChange }: InviteeSelectorProps) {
  const { t } = useTranslation();
  const query = useInvitees(role, postingId);
  const [isExpanded, setIsExpanded] = useState(false);
  const invitees = query.data;
  if (!invitees) return <QueryFallback query={query} />;
  if (invitees.length === 0) {
    return (
      <AppText variant="caption" color="secondary">
        {t('postings.invitations.empty')}
      </AppText>
    );
  }

  const selectableIds = invitees.filter(isSelectable).map(({ worker }) => worker.userId);
  const checkedIds = selectedIds.filter((workerId) => selectableIds.includes(workerId));
  const visibleInvitees = isExpanded ? invitees : invitees.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Column>
      <AppText variant="caption" color="secondary">
        {t('postings.invitations.explanation')}
      </AppText>
      {selectableIds.length > 1 && (
        <>
          <CheckboxRow
            isChecked={checkedIds.length === selectableIds.length}
            onPress={() => onChange(toggleValues(checkedIds, selectableIds))}
          >
            <AppText bold color="brand">
              {t('postings.invitations.selectAll', { count: selectableIds.length })}
            </AppText>
          </CheckboxRow>
          <Divider />
        </>
      )}
      {visibleInvitees.map((invitee) => (
        <InviteeRow
          key={invitee.worker.userId}
          invitee={invitee}
          isChecked={checkedIds.includes(invitee.worker.userId)}
          onPress={() => onChange(toggleValues(checkedIds, [invitee.worker.userId]))}
        />
      ))}
      {visibleInvitees.length < invitees.length && (
        <Button
          isCompact
          variant="text"
          label={t('common.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
