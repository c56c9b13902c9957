import { defineMessages } from '@/locales/defineMessages';

export const shiftErrors = defineMessages({
  en: {
    end_in_future: "The end can't be later than now.",
    change_is_empty: 'This is the same as the current record. Change something first.',
    shift_not_booked: 'This shift has already been confirmed or cancelled.',
    shift_not_finished: 'Only a completed or cancelled shift can be changed.',
    shift_not_started: "This shift hasn't started yet.",
    shift_started: "This shift has started, so it can't be cancelled.",
    shift_rebooked: 'The worker was booked for this posting again. Change that shift instead.',
    hours_overlap: 'This overlaps hours already confirmed for another shift.',
    headcount_exceeded: 'Other workers already fill every place on this posting.',
    objection_not_allowed: "You can't object to this record any more.",
    change_already_pending: "A change request is already waiting for the worker's answer.",
    change_already_answered: 'This request has already been answered.',
    change_unanswerable: 'The worker has left Inlay. Ask Inlay support to correct the record.',
  },
  ja: {
    end_in_future: '終了は現在より前の時刻にしてください。',
    change_is_empty: '現在の記録と同じ内容です。変更する項目を入力してください。',
    shift_not_booked: 'この勤務は、すでに完了またはキャンセルされています。',
    shift_not_finished: '変更を依頼できるのは、完了またはキャンセルされた勤務だけです。',
    shift_not_started: 'この勤務はまだ始まっていません。',
    shift_started: '開始時刻を過ぎたため、キャンセルできません。',
    shift_rebooked: '同じ募集で勤務が再度確定しています。そちらの記録を変更してください。',
    hours_overlap: '確定済みの別の勤務時間と重なっています。',
    headcount_exceeded: 'この募集は、他の方の勤務で定員に達しています。',
    objection_not_allowed: 'この記録には異議を申し立てられません。',
    change_already_pending: '回答待ちの変更依頼がすでにあります。',
    change_already_answered: 'この変更依頼は回答済みです。',
    change_unanswerable: '相手が退会しています。記録の修正は運営にご依頼ください。',
  },
});
